import { openSettings } from 'expo-linking'
import { t } from 'i18next'
import { Platform } from 'react-native'
import { requestConfirmation, showToast } from '@/store/overlay-store'

export const canOpenSettings = Platform.OS !== 'web'

/** Explains a denied permission and offers the system settings. */
export async function explainDeniedPermission(
  permission: 'location' | 'camera' | 'photos',
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t(`common.permission.${permission}.title`),
    message: t(`common.permission.${permission}.body`),
    confirmLabel: t('common.permission.openSettings'),
  })
  if (!isConfirmed) return
  if (canOpenSettings) await openSettings()
  else showToast(t('common.permission.browserHint'))
}
