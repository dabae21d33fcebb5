import type { Place } from '@pulang/shared/contracts/places'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import { getOpenStatus } from '@pulang/shared/rules/weekly-schedule'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useOpenPlace } from '@/hooks/api/use-places'
import { useMinuteOfWeek } from '@/hooks/use-minute-of-week'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { Notice } from '../ui/Notice'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { OsmCredit } from './OsmCredit'
import { PlaceActions } from './PlaceActions'
import { PlaceCard } from './PlaceCard'
import { PlaceSummary } from './PlaceSummary'

const MAX_SECTION_LENGTH = 3
const MAX_DETOUR_KM = 50

interface NearbyVetsProps {
  /** Nearest first, whether open or not. */
  readonly nearestVets: readonly Place[]
  /** Nearest first. They were open when they were fetched. */
  readonly openVets: readonly Place[]
}

function FeaturedVet({ place }: { readonly place: Place }): JSX.Element {
  const { t } = useTranslation()
  const openPlace = useOpenPlace()
  return (
    <Card>
      <Touchable onPress={() => openPlace(place)}>
        <PlaceSummary place={place} isFeatured />
      </Touchable>
      <PlaceActions place={place} />
      {place.phone !== null && (
        <Text variant="small" tone="secondary" centered>
          {t('directory.nearestVet.callAhead')}
        </Text>
      )}
    </Card>
  )
}

function VetSection({
  title,
  vets,
}: {
  readonly title: string
  readonly vets: readonly Place[]
}): ReactNode {
  const cards = vets
    .slice(0, MAX_SECTION_LENGTH)
    .map((vet) => <PlaceCard key={vet.id} place={vet} />)
  return cards.length > 0 && <Section title={title}>{cards}</Section>
}

export function NearbyVets({ nearestVets, openVets }: NearbyVetsProps): JSX.Element {
  const { t } = useTranslation()
  const minuteOfWeek = useMinuteOfWeek()
  const distantVets = openVets.filter((vet) => !nearestVets.some(({ id }) => id === vet.id))
  const vets = [...nearestVets, ...distantVets]
  if (vets.length === 0) {
    return (
      <EmptyState
        illustration="directory"
        title={t('directory.nearestVet.emptyTitle')}
        message={t('directory.nearestVet.emptyBody')}
      />
    )
  }

  // The status is evaluated here because a cached list may be days old.
  const [featuredVet, ...otherOpenVets] = vets.filter(
    ({ schedule }) => getOpenStatus(schedule, minuteOfWeek) === 'open',
  )
  const alternativeVets = otherOpenVets.filter(
    (vet) => featuredVet && computeDistanceKm(featuredVet, vet) <= MAX_DETOUR_KM,
  )
  // Many clinics list no hours, and in an emergency a closer one is worth a call.
  const closerVets = featuredVet ? vets.slice(0, vets.indexOf(featuredVet)) : vets
  const possiblyOpenVets = closerVets.filter(
    ({ schedule }) => getOpenStatus(schedule, minuteOfWeek) === 'unknown',
  )
  const closedVets = closerVets.filter((vet) => !possiblyOpenVets.includes(vet))

  return (
    <>
      {featuredVet ? (
        <FeaturedVet place={featuredVet} />
      ) : (
        <Notice tone="warning" message={t('directory.nearestVet.noneOpen')} />
      )}
      <VetSection title={t('directory.nearestVet.possiblyOpen')} vets={possiblyOpenVets} />
      <VetSection title={t('directory.nearestVet.alsoOpen')} vets={alternativeVets} />
      <VetSection title={t('directory.nearestVet.closedNow')} vets={closedVets} />
      <OsmCredit />
    </>
  )
}
