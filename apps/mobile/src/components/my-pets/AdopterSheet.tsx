import House from 'lucide-react-native/icons/house'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState, type ComponentProps, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useEnquirers } from '@/hooks/api/use-own-listings'
import { formatTimeAgo } from '@/lib/format'
import { spacing } from '@/theme/tokens'
import { Avatar } from '../ui/Avatar'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'
import { SelectionMark } from '../ui/SelectionMark'
import { Sheet } from '../ui/Sheet'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'

/** The choice for an adopter who is not among the enquirers. */
const OTHER_ADOPTER = 'other'

interface AdopterSheetProps {
  readonly listingId: string
  readonly name: string
  readonly onConfirm: (adopterId: string | undefined) => void
  readonly onClose: () => void
}

export function AdopterSheet({
  listingId,
  name,
  onConfirm,
  onClose,
}: AdopterSheetProps): JSX.Element {
  const { t } = useTranslation()
  const query = useEnquirers(listingId)
  const enquirers = query.data
  const [pressedChoice, setPressedChoice] = useState<string>()
  const choice = pressedChoice ?? (enquirers?.length === 0 ? OTHER_ADOPTER : undefined)

  function confirmChoice(): void {
    onClose()
    onConfirm(choice === OTHER_ADOPTER ? undefined : choice)
  }

  function buildRadioProps(value: string): Omit<ComponentProps<typeof ListRow>, 'title'> {
    const isChecked = value === choice
    return {
      role: 'radio',
      'aria-checked': isChecked,
      trailing: <SelectionMark isSelected={isChecked} />,
      onPress: () => setPressedChoice(value),
    }
  }

  function renderIntroduction(): JSX.Element {
    if (enquirers) {
      const key = enquirers.length > 0 ? 'myPets.adopter.body' : 'myPets.adopter.noEnquirers'
      return <Text tone="secondary">{t(key, { name })}</Text>
    }
    if (query.isPaused || query.isError) {
      return <Notice tone="warning" message={t('myPets.adopter.unavailable')} />
    }
    return (
      <SkeletonGroup>
        <Skeleton height={96} />
      </SkeletonGroup>
    )
  }

  return (
    <Sheet
      visible
      flush
      title={t('myPets.adopter.title', { name })}
      onClose={onClose}
      footer={
        <Button
          icon={House}
          label={t('myPets.actions.adopt')}
          disabled={choice === undefined}
          onPress={confirmChoice}
        />
      }
    >
      <View style={styles.introduction}>{renderIntroduction()}</View>
      <View role="radiogroup" aria-label={t('myPets.adopter.title', { name })}>
        {enquirers?.map(({ id, displayName, lastMessageAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} size={40} />}
            title={displayName}
            subtitle={t('myPets.adopter.lastMessage', { timeAgo: formatTimeAgo(lastMessageAt) })}
            {...buildRadioProps(id)}
          />
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('myPets.adopter.more')}
            loading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
        <ListRow
          icon={UserRound}
          iconTone="neutral"
          title={t('myPets.adopter.other')}
          subtitle={t('myPets.adopter.otherHint')}
          {...buildRadioProps(OTHER_ADOPTER)}
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
