import { create } from 'zustand'
import { translateError } from '@/lib/request-error'

interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface OverlayState {
  toast: { id: number; message: string } | null
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, confirmation: null }))

export function showToast(message: string): void {
  useOverlayStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message } }))
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error))
}

/** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useOverlayStore.getState().confirmation?.resolve(false)
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean): void => {
      useOverlayStore.setState({ confirmation: null })
      resolvePromise(isConfirmed)
    }
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } })
  })
}
