import type { Photo } from '@pulang/shared/contracts/photos'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PhotoImage } from '../photos/PhotoImage'
import { Sheet } from '../ui/Sheet'
import { Touchable } from '../ui/Touchable'
import { BUBBLE_PHOTO_WIDTH } from './Bubble'

const MIN_ASPECT_RATIO = 3 / 4
const MAX_ASPECT_RATIO = 2

/** A cropped preview that opens the whole photo. */
export function MessagePhoto({ photo }: { readonly photo: Photo }): JSX.Element {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const aspectRatio = photo.width / photo.height
  const previewRatio = Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
  return (
    <>
      <Touchable aria-label={t('chat.message.openPhoto')} onPress={() => setIsOpen(true)}>
        <PhotoImage
          photo={photo}
          style={{ width: BUBBLE_PHOTO_WIDTH, aspectRatio: previewRatio }}
        />
      </Touchable>
      <Sheet flush visible={isOpen} title={t('chat.photo')} onClose={() => setIsOpen(false)}>
        <PhotoImage photo={photo} size="large" label={t('chat.photo')} style={{ aspectRatio }} />
      </Sheet>
    </>
  )
}
