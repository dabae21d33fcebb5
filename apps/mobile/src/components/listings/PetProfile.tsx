import type { PublicListing } from '@pulang/shared/contracts/listings'
import Check from 'lucide-react-native/icons/check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatTimeAgo, joinFacts } from '@/lib/format'
import { Icon } from '../ui/Icon'
import { Column, Row } from '../ui/Layout'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'
import { ListingLocation } from './ListingLocation'
import { ListingStatusBadge } from './ListingStatusBadge'
import { PetFacts } from './PetFacts'

export function PetProfile({ listing }: { readonly listing: PublicListing }): JSX.Element {
  const { t } = useTranslation()
  const { species, groupSize, summaryPoints, publishedAt } = listing
  const name = listing.name || t('listings.unnamed')
  return (
    <>
      <Column gap="xs">
        {listing.status !== 'available' && <ListingStatusBadge status={listing.status} />}
        <Text variant="display" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text>
          {joinFacts([
            species && t(`pets.species.${species}`),
            listing.breed,
            groupSize > 1 && t('listings.groupSize', { size: groupSize }),
          ])}
        </Text>
        <ListingLocation listing={listing} />
      </Column>
      <PetFacts listing={listing} />
      {summaryPoints.length > 0 && (
        <Section title={t('listings.detail.summary')}>
          {summaryPoints.map((point, index) => (
            <Row key={index} align="flex-start">
              <Icon source={Check} tone="success" size={24} />
              <Text>{point}</Text>
            </Row>
          ))}
        </Section>
      )}
      {listing.description !== '' && (
        <Section title={t('listings.detail.about', { name })}>
          <Text selectable>{listing.description}</Text>
        </Section>
      )}
      {publishedAt && (
        <Text variant="small" tone="secondary">
          {t('listings.detail.listed', { timeAgo: formatTimeAgo(publishedAt) })}
        </Text>
      )}
    </>
  )
}
