import type { Enquiry } from '@pulang/shared/contracts/conversations'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { usePhotoPicker } from '@/hooks/use-photo-picker'
import { sendMessage } from '@/services/realtime/message-outbox'
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet'
import { IconButton } from '../ui/IconButton'

const MAX_PHOTOS_PER_PICK = 5

export function SendPhotoButton({ chat }: { readonly chat: Enquiry }): JSX.Element {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const sendPhotos = usePhotoPicker({
    maxCount: MAX_PHOTOS_PER_PICK,
    onPhoto: (photo) => sendMessage(chat, { photo }),
  })

  return (
    <>
      <IconButton
        icon={ImagePlus}
        tone="action"
        label={t('chat.composer.addPhoto')}
        onPress={() => setIsOpen(true)}
      />
      <PhotoSourceSheet visible={isOpen} onSelect={sendPhotos} onClose={() => setIsOpen(false)} />
    </>
  )
}
