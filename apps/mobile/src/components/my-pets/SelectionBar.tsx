import type { BulkStatusChange, BulkStatusResult } from '@pulang/shared/contracts/listings'
import Archive from 'lucide-react-native/icons/archive'
import Send from 'lucide-react-native/icons/send'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useBulkStatusChange } from '@/hooks/api/use-own-listings'
import { useIsOnline } from '@/hooks/use-is-online'
import type { ListingSelector } from '@/hooks/use-listing-selection'
import { requestConfirmation, showToast } from '@/store/overlay-store'
import { Button, type ButtonProps } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'

type BulkStatus = BulkStatusChange['status']

interface SelectionBarProps {
  readonly selector: ListingSelector
  /** Only drafts can be published. */
  readonly hasDrafts: boolean
  readonly onIncomplete: (result: BulkStatusResult) => void
}

export function SelectionBar({
  selector,
  hasDrafts,
  onIncomplete,
}: SelectionBarProps): JSX.Element {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const bulkChange = useBulkStatusChange()
  const { selection, selectedCount, isEverythingSelected } = selector

  function reportResult(status: BulkStatus, result: BulkStatusResult): void {
    selector.endSelection()
    if (result.incompleteCount > 0) onIncomplete(result)
    else showToast(t(`myPets.bulk.${status}.done`, { count: result.changedCount }))
  }

  async function changeStatuses(status: BulkStatus): Promise<void> {
    const count = selector.countChangeable(status)
    const isConfirmed = await requestConfirmation({
      title: t(`myPets.bulk.${status}.title`),
      message: t(status === 'archived' ? 'myPets.archiveBody' : 'myPets.bulk.publishBody'),
      confirmLabel: t(`myPets.bulk.${status}.confirm`, { count }),
      isDestructive: status === 'archived',
    })
    if (!isConfirmed) return
    const onSuccess = (result: BulkStatusResult): void => reportResult(status, result)
    bulkChange.mutate({ body: { status, selection } }, { onSuccess })
  }

  function buildButtonProps(status: BulkStatus): Omit<ButtonProps, 'label'> {
    return {
      disabled: selector.countChangeable(status) === 0 || bulkChange.isPending,
      loading: bulkChange.isPending && bulkChange.variables.body.status === status,
      onPress: () => void changeStatuses(status),
    }
  }

  return (
    <>
      <Row justify="space-between">
        <Text variant="strong" aria-live="polite">
          {t('myPets.bulk.selected', { total: selectedCount })}
        </Text>
        <Button
          variant="text"
          label={t(isEverythingSelected ? 'myPets.bulk.selectNone' : 'myPets.bulk.selectAll')}
          onPress={isEverythingSelected ? selector.selectNone : selector.selectAll}
        />
      </Row>
      {isOnline ? (
        <ButtonRow>
          <Button
            variant="outline"
            icon={Archive}
            label={t('myPets.actions.archive')}
            {...buildButtonProps('archived')}
          />
          {hasDrafts && (
            <Button
              icon={Send}
              label={t('myPets.actions.publish')}
              {...buildButtonProps('available')}
            />
          )}
        </ButtonRow>
      ) : (
        <Notice tone="warning" message={t('myPets.bulk.offline')} />
      )}
    </>
  )
}
