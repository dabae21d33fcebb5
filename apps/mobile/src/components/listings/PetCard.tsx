import type { ListingCard } from '@pulang/shared/contracts/listings'
import { acceptsEnquiries, isPublicStatus } from '@pulang/shared/rules/listing-lifecycle'
import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { memo, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useListingDistance } from '@/hooks/use-listing-distance'
import { formatAge, joinFacts } from '@/lib/format'
import { spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { Badge } from '../ui/Badge'
import { PressableCard } from '../ui/Card'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { FavouriteButton } from './FavouriteButton'
import { ListingLocation } from './ListingLocation'
import { ListingStatusBadge } from './ListingStatusBadge'

export const LIST_PHOTO_HEIGHT = 240

interface PetCardProps {
  readonly listing: ListingCard
  readonly layout: 'grid' | 'list'
}

function PhotoBadge({ listing }: Pick<PetCardProps, 'listing'>): JSX.Element | null {
  const { t } = useTranslation()
  if (!isPublicStatus(listing.status)) return <Badge icon={EyeOff} label={t('listings.removed')} />
  if (listing.status !== 'available') return <ListingStatusBadge status={listing.status} />
  if (listing.groupSize === 1) return null
  return <Badge label={t('listings.groupSize', { size: listing.groupSize })} />
}

function CardDetails({ listing, layout }: PetCardProps): JSX.Element {
  const { t } = useTranslation()
  const { name, ageMonths, gender, species } = listing
  const isGrid = layout === 'grid'
  const isActive = acceptsEnquiries(listing.status)
  const breed = listing.breed || (species && t(`pets.species.${species}`))
  const ageAndGender = joinFacts([
    ageMonths !== null && formatAge(ageMonths),
    gender !== 'unknown' && t(`pets.gender.${gender}`),
  ])
  const agePill = ageAndGender !== '' && (
    <Badge tone={isActive ? 'action' : 'neutral'} label={ageAndGender} style={styles.agePill} />
  )

  return (
    <Column gap="xs" style={isGrid ? styles.gridDetails : styles.listDetails}>
      <Row wrap={!isGrid} justify="space-between">
        <Text
          variant={isGrid ? 'strong' : 'title'}
          tone={isActive ? 'neutral' : 'secondary'}
          numberOfLines={isGrid ? 1 : undefined}
        >
          {name}
        </Text>
        {!isGrid && agePill}
      </Row>
      <Text variant={isGrid ? 'caption' : 'small'} tone="secondary" numberOfLines={1}>
        {breed}
      </Text>
      {isGrid && agePill}
      <ListingLocation listing={listing} compact={isGrid} />
      {!isGrid && (listing.vaccinated || listing.spayed) && (
        <Row wrap style={styles.health}>
          {listing.vaccinated && (
            <Badge tone="success" icon={Check} label={t('pets.fields.vaccinated')} />
          )}
          {listing.spayed && <Badge tone="success" icon={Check} label={t('pets.fields.spayed')} />}
        </Row>
      )}
    </Column>
  )
}

export const PetCard = memo(function PetCard({ listing, layout }: PetCardProps): JSX.Element {
  const navigation = useNavigation()
  const distance = useListingDistance(listing)
  const photoSize = layout === 'grid' ? styles.gridPhoto : styles.listPhoto
  return (
    <View style={styles.container}>
      <PressableCard flush onPress={() => navigation.navigate('PetDetail', { id: listing.id })}>
        <View>
          <PhotoImage
            photo={listing.cover}
            style={[photoSize, !acceptsEnquiries(listing.status) && styles.greyed]}
          />
          <View style={styles.photoBadge}>
            <PhotoBadge listing={listing} />
          </View>
        </View>
        <CardDetails listing={listing} layout={layout} />
        {layout === 'grid' && distance !== null && (
          <Badge label={distance} style={styles.distance} />
        )}
      </PressableCard>
      <View style={styles.favourite}>
        <FavouriteButton listing={listing} contained />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  gridPhoto: { aspectRatio: 1 },
  listPhoto: { height: LIST_PHOTO_HEIGHT },
  // iOS ignores the grayscale filter, so the photo is faded as well.
  greyed: { opacity: 0.45, filter: 'grayscale(1)' },
  photoBadge: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  distance: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  favourite: { position: 'absolute', top: 2, right: 2 },
  gridDetails: { gap: 2, padding: spacing.md },
  listDetails: { padding: spacing.lg },
  agePill: { marginVertical: spacing.xs },
  health: { marginTop: spacing.xs },
})
