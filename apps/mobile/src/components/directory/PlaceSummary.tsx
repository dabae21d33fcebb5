import type { Place } from '@pulang/shared/contracts/places'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDistance, formatLocality, joinFacts } from '@/lib/format'
import { useUserLocation } from '@/store/preferences-store'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { OpenStatusLine } from './OpenStatusLine'
import { PLACE_APPEARANCES } from './place-appearance'

interface PlaceSummaryProps {
  readonly place: Place
  /** The place is the subject of the screen, so its name is a heading. */
  readonly isFeatured?: boolean
}

export function PlaceSummary({ place, isFeatured }: PlaceSummaryProps): JSX.Element {
  const { t } = useTranslation()
  const distance = formatDistance(computeDistanceKm(useUserLocation(), place))
  return (
    <Row gap="md" align="flex-start">
      <IconTile size={isFeatured ? 56 : 48} {...PLACE_APPEARANCES[place.type]} />
      <Column gap="sm" fill>
        <Column gap="xs">
          {isFeatured ? (
            <Text variant="title" role="heading" aria-level={2}>
              {place.name}
            </Text>
          ) : (
            <Text variant="strong" numberOfLines={2}>
              {place.name}
            </Text>
          )}
          <Text variant="small" tone="secondary">
            <Text variant="label">{distance}</Text>
            {` · ${joinFacts([t(`directory.types.${place.type}`), formatLocality(place)])}`}
          </Text>
        </Column>
        <OpenStatusLine schedule={place.schedule} />
      </Column>
    </Row>
  )
}
