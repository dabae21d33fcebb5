import { useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { dismissToast, useOverlayStore } from '@/store/overlay-store'
import { NotificationBanner } from '../notifications/NotificationBanner'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { ToastLayer } from '../ui/ToastLayer'

const TOAST_DURATION_MS = 4000

/** Draws what `showBanner`, `showToast` and `requestConfirmation` ask for. */
export function OverlayHost(): JSX.Element {
  const { t } = useTranslation()
  const { banner, toast, confirmation } = useOverlayStore()

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <>
      {banner && <NotificationBanner banner={banner} />}
      <ToastLayer />
      {confirmation && (
        <Sheet visible title={confirmation.title} onClose={() => confirmation.resolve(false)}>
          <Text tone="secondary">{confirmation.message}</Text>
          <ButtonRow>
            <Button
              variant="outline"
              label={confirmation.cancelLabel ?? t('common.cancel')}
              onPress={() => confirmation.resolve(false)}
            />
            <Button
              variant={confirmation.isDestructive ? 'danger' : 'filled'}
              label={confirmation.confirmLabel}
              onPress={() => confirmation.resolve(true)}
            />
          </ButtonRow>
        </Sheet>
      )}
    </>
  )
}
