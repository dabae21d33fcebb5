import Share2 from 'lucide-react-native/icons/share-2'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { shareLink } from '@/services/share-link'
import { showErrorToast } from '@/store/overlay-store'
import { IconButton } from './IconButton'

interface ShareButtonProps {
  readonly message: string
  readonly url: string
}

export function ShareButton({ message, url }: ShareButtonProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <IconButton
      icon={Share2}
      label={t('common.share')}
      onPress={() => shareLink(message, url).catch(showErrorToast)}
    />
  )
}
