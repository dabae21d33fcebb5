import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOverlayStore } from '@/store/overlay-store'
import { NotificationBanner } from '../notifications/NotificationBanner'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { Toast } from './Toast'

/** Draws what `showBanner`, `showToast` and `requestConfirmation` ask for. */
export function OverlayHost(): JSX.Element {
  const { t } = useTranslation()
  const { banner, toast, confirmation } = useOverlayStore()
  return (
    <>
      {banner && <NotificationBanner banner={banner} />}
      {toast && <Toast key={toast.id} message={toast.message} />}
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
