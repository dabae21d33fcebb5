import { t } from 'i18next'
import { Alert, Platform } from 'react-native'
import { create } from 'zustand'
import { translateError } from '@/lib/request-error'

interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

/** A notification that arrived while the app is open. */
export interface Banner {
  title: string
  body: string
  path: string
}

interface OverlayState {
  banner: Banner | null
  toast: { id: number; message: string } | null
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
  /** The open sheets, topmost last. */
  sheetIds: string[]
}

export const useOverlayStore = create<OverlayState>(() => ({
  banner: null,
  toast: null,
  confirmation: null,
  sheetIds: [],
}))

export function showBanner(banner: Banner): void {
  useOverlayStore.setState({ banner })
}

export function dismissBanner(): void {
  useOverlayStore.setState({ banner: null })
}

export function showToast(message: string): void {
  useOverlayStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message } }))
}

export function dismissToast(): void {
  useOverlayStore.setState({ toast: null })
}

/** Records a sheet as open until the returned function is called. */
export function registerSheet(sheetId: string): () => void {
  useOverlayStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }))
  return () =>
    useOverlayStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }))
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error))
}

function showSystemAlert(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation
  const confirmStyle = isDestructive ? 'destructive' : 'default'
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
    ])
  })
}

/** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  // iOS does not present a second modal beside one that is open or closing.
  const hasOpenSheet = useOverlayStore.getState().sheetIds.length > 0
  if (Platform.OS === 'ios' && hasOpenSheet) return showSystemAlert(confirmation)

  useOverlayStore.getState().confirmation?.resolve(false)
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean): void => {
      useOverlayStore.setState({ confirmation: null })
      resolvePromise(isConfirmed)
    }
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } })
  })
}

export function confirmDeletion(title: string, message: string): Promise<boolean> {
  return requestConfirmation({
    title,
    message,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  })
}
