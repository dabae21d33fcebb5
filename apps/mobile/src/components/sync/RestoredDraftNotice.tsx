import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { requestConfirmation } from '@/store/overlay-store'
import { Notice } from '../ui/Notice'

interface RestoredDraftNoticeProps {
  /** The result of `useDraftForm`. */
  readonly draft: { isRestored: boolean; discardAutosave: () => void }
}

export function RestoredDraftNotice({ draft }: RestoredDraftNoticeProps): JSX.Element | null {
  const { t } = useTranslation()

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.restored.confirmTitle'),
      message: t('sync.restored.confirmBody'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) draft.discardAutosave()
  }

  if (!draft.isRestored) return null
  return (
    <Notice
      icon={RotateCcw}
      message={t('sync.restored.body')}
      action={{ label: t('sync.restored.startOver'), onPress: () => void confirmDiscard() }}
    />
  )
}
