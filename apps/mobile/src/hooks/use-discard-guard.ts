import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { requestConfirmation } from '@/store/overlay-store'

/**
 * Asks before any back action discards unsaved input. After saving, navigate inside the returned
 * function, which skips the question.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): (navigate: () => void) => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSaved = useRef(false)

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.body'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }))
    if (canLeave) navigation.dispatch(data.action)
  })

  return (navigate) => {
    isSaved.current = true
    navigate()
  }
}
