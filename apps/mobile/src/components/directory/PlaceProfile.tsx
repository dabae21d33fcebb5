import type { Place } from '@pulang/shared/contracts/places'
import { listPhoneNumbers, OSM_SOURCE_PREFIX } from '@pulang/shared/rules/places'
import Check from 'lucide-react-native/icons/check'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatLocality } from '@/lib/format'
import { callPhoneNumber, openDirections, openOsmElement } from '@/services/place-links'
import { radii } from '@/theme/tokens'
import { PinMap } from '../map/PinMap'
import { Badge } from '../ui/Badge'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { DetailLayout } from '../ui/DetailLayout'
import { Column, Row } from '../ui/Layout'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'
import { Section } from '../ui/Section'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { OsmCredit } from './OsmCredit'
import { formatService, toPlacePin } from './place-appearance'
import { PlaceSummary } from './PlaceSummary'
import { WeeklyHours } from './WeeklyHours'

const FRAMED_RADIUS_KM = 0.6

interface PlaceProps {
  readonly place: Place
}

function OpeningHours({ place: { schedule, hours } }: PlaceProps): JSX.Element {
  const { t } = useTranslation()
  if (!schedule) {
    return (
      <Notice
        message={hours ? t('directory.hours.asListed', { hours }) : t('directory.hours.notListed')}
      />
    )
  }
  return (
    <>
      <WeeklyHours schedule={schedule} />
      <Text variant="small" tone="secondary">
        {t('directory.hours.holidayNote')}
      </Text>
    </>
  )
}

function PlaceOverview({ place }: PlaceProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <>
      <Card>
        <PlaceSummary place={place} isFeatured />
      </Card>
      <ListGroup>
        <ListRow
          icon={MapPin}
          iconTone="neutral"
          title={place.address || formatLocality(place)}
          accessibilityHint={t('directory.directions')}
          onPress={() => openDirections(place)}
        />
        {listPhoneNumbers(place.phone).map((phoneNumber) => (
          <ListRow
            key={phoneNumber}
            icon={Phone}
            iconTone="neutral"
            title={phoneNumber}
            accessibilityHint={t('directory.call')}
            onPress={() => callPhoneNumber(phoneNumber)}
          />
        ))}
      </ListGroup>
      {place.services.length > 0 && (
        <Section title={t('directory.servicesTitle')}>
          <Card>
            <Row wrap>
              {place.services.map((service) => (
                <Badge
                  key={service}
                  icon={Check}
                  tone={service === 'emergency' ? 'action' : 'neutral'}
                  label={formatService(service)}
                />
              ))}
            </Row>
          </Card>
        </Section>
      )}
    </>
  )
}

export function PlaceProfile({ place }: PlaceProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <DetailLayout leading={<PlaceOverview place={place} />}>
      <PinMap center={place} radiusKm={FRAMED_RADIUS_KM} pins={[toPlacePin(place)]} />
      <Section title={t('directory.hours.title')}>
        <OpeningHours place={place} />
      </Section>
      {place.sourceRef.startsWith(OSM_SOURCE_PREFIX) && (
        <Column gap="none">
          <Button
            role="link"
            variant="text"
            label={t('directory.correctOnOsm')}
            onPress={() => openOsmElement(place.sourceRef)}
          />
          <OsmCredit />
        </Column>
      )}
    </DetailLayout>
  )
}

export function PlaceProfileSkeleton(): JSX.Element {
  const card = <Skeleton height={130} borderRadius={radii.card} />
  return (
    <SkeletonGroup>
      <DetailLayout
        leading={
          <>
            {card}
            {card}
          </>
        }
      >
        <Skeleton height={220} borderRadius={radii.card} />
        <Skeleton width="45%" height={22} />
        {card}
      </DetailLayout>
    </SkeletonGroup>
  )
}
