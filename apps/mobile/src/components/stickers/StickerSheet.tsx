import type { Sticker } from '@pulang/shared/contracts/stickers'
import Share2 from 'lucide-react-native/icons/share-2'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useDownload } from '@/hooks/api/use-download'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { StickerImage } from './StickerImage'

interface StickerSheetProps {
  readonly sticker: Sticker
  readonly onClose: () => void
}

export function StickerSheet({ sticker, onClose }: StickerSheetProps): JSX.Element {
  const { t } = useTranslation()
  const download = useDownload()
  const file = { path: sticker.path, fileName: sticker.fileName, mimeType: 'image/webp' }
  return (
    <Sheet visible title={sticker.caption} onClose={onClose}>
      <StickerImage sticker={sticker} />
      <Button
        icon={Share2}
        label={t('learn.stickers.share')}
        loading={download.isPending}
        onPress={() => download.mutate(file, { onSettled: onClose })}
      />
    </Sheet>
  )
}
