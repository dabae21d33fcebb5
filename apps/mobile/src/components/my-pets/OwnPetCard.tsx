import type { OwnListingCard } from '@pulang/shared/contracts/listings'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { usePendingStatus } from '@/hooks/api/use-own-listings'
import { formatAge, joinFacts } from '@/lib/format'
import type { TextTone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { ListingStatusBadge } from '../listings/ListingStatusBadge'
import { PhotoImage } from '../photos/PhotoImage'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Column, Row } from '../ui/Layout'
import { SelectionMark } from '../ui/SelectionMark'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { formatMissingRequirements } from './requirement-labels'

interface NoteProps {
  readonly icon: LucideIcon
  readonly tone?: TextTone
  readonly text: string
}

function Note({ icon, tone = 'secondary', text }: NoteProps): JSX.Element {
  return (
    <Row gap="xs" align="flex-start" style={styles.note}>
      <Icon source={icon} tone={tone} size={16} />
      <Text variant="caption" tone={tone}>
        {text}
      </Text>
    </Row>
  )
}

function StatusNotes({ listing }: { readonly listing: OwnListingCard }): JSX.Element {
  const { t } = useTranslation()
  const { status, missingRequirements, enquiryCount, favouriteCount } = listing
  const pendingStatus = usePendingStatus(listing)
  if (pendingStatus !== status) return <ListingStatusBadge status={pendingStatus} />
  if (status === 'hidden')
    return <Note icon={EyeOff} tone="danger" text={t('myPets.hiddenShort')} />
  if (status === 'draft') {
    return missingRequirements.length > 0 ? (
      <Note
        icon={CircleAlert}
        tone="warning"
        text={formatMissingRequirements(missingRequirements)}
      />
    ) : (
      <Note icon={CircleCheck} tone="success" text={t('myPets.ready')} />
    )
  }
  return (
    <>
      <Note
        icon={MessageCircle}
        tone={enquiryCount > 0 ? 'action' : 'secondary'}
        text={t('myPets.enquiryCount', { count: enquiryCount })}
      />
      {favouriteCount > 0 && (
        <Note icon={Heart} text={t('myPets.favouriteCount', { count: favouriteCount })} />
      )}
      {listing.isQuiet && <Note icon={Clock} tone="warning" text={t('myPets.quiet.question')} />}
    </>
  )
}

interface OwnPetCardProps {
  readonly listing: OwnListingCard
  /** Set while several pets are being selected, which makes the card a checkbox. */
  readonly isSelected: boolean | undefined
  readonly onOpen: () => void
  readonly onToggle: () => void
  readonly onManage: () => void
}

export function OwnPetCard({
  listing,
  isSelected,
  onOpen,
  onToggle,
  onManage,
}: OwnPetCardProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const { species, ageMonths, gender, groupSize } = listing
  const name = listing.name || t('listings.unnamed')
  const isSelecting = isSelected !== undefined
  const facts = joinFacts([
    groupSize > 1 && t('listings.groupSize', { size: groupSize }),
    species && t(`pets.species.${species}`),
    ageMonths !== null && formatAge(ageMonths),
    gender !== 'unknown' && t(`pets.gender.${gender}`),
  ])

  return (
    <Card flush style={[styles.card, { borderColor: isSelected ? colors.action : colors.card }]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        style={[styles.summary, !isSelecting && styles.besideMenu]}
        onPress={isSelecting ? onToggle : onOpen}
        onLongPress={onToggle}
      >
        {/* The server does not serve the photos of a hidden listing. */}
        <PhotoImage
          photo={listing.status === 'hidden' ? null : listing.cover}
          style={styles.photo}
        />
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" tone="secondary">
            {facts}
          </Text>
          <Row wrap style={styles.notes}>
            <StatusNotes listing={listing} />
          </Row>
        </Column>
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </Touchable>
      {!isSelecting && (
        <IconButton
          icon={EllipsisVertical}
          tone="secondary"
          label={t('myPets.actions.open', { name })}
          onPress={onManage}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', borderWidth: 2 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  besideMenu: { paddingRight: 0 },
  photo: { width: 72, height: 72, borderRadius: radii.control },
  notes: { rowGap: spacing.xs, marginTop: spacing.xs },
  note: { maxWidth: '100%' },
})
