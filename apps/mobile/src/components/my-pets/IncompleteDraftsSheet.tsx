import type { BulkStatusResult } from '@pulang/shared/contracts/listings'
import { PUBLISH_REQUIREMENTS } from '@pulang/shared/rules/listing-lifecycle'
import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme/tokens'
import { Badge } from '../ui/Badge'
import { Column, Row } from '../ui/Layout'
import { ListRow } from '../ui/ListRow'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { formatMissingRequirements } from './requirement-labels'

interface IncompleteDraftsSheetProps {
  readonly result: BulkStatusResult
  readonly onClose: () => void
}

/** The outcome of a bulk publish that left some drafts unpublished. */
export function IncompleteDraftsSheet({
  result,
  onClose,
}: IncompleteDraftsSheetProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { changedCount, incompleteCount, incompleteDrafts, missingCounts } = result
  const remainingCount = incompleteCount - incompleteDrafts.length

  function editDraft(id: string): void {
    onClose()
    navigation.navigate('PetEditor', { id })
  }

  return (
    <Sheet
      visible
      flush
      title={t('myPets.bulk.available.done', { count: changedCount })}
      onClose={onClose}
    >
      <Column gap="sm" style={styles.padded}>
        <Text>{t('myPets.bulk.incomplete', { count: incompleteCount })}</Text>
        <Row wrap>
          {PUBLISH_REQUIREMENTS.filter((name) => missingCounts[name]).map((name) => (
            <Badge
              key={name}
              tone="warning"
              label={t('myPets.bulk.missing', {
                count: missingCounts[name] ?? 0,
                requirement: t(`myPets.requirements.${name}`),
              })}
            />
          ))}
        </Row>
      </Column>
      {incompleteDrafts.map(({ id, name, missingRequirements }) => (
        <ListRow
          key={id}
          title={name || t('listings.unnamed')}
          subtitle={formatMissingRequirements(missingRequirements)}
          onPress={() => editDraft(id)}
        />
      ))}
      {remainingCount > 0 && (
        <Text variant="small" tone="secondary" style={styles.padded}>
          {t('myPets.bulk.remaining', { total: remainingCount })}
        </Text>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
