import Gauge from 'lucide-react-native/icons/gauge'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCutenessHistory } from '@/hooks/api/use-assistant'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import type { DraftPhoto } from '@/lib/draft-photo'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Carousel } from '../ui/Carousel'
import { Sheet } from '../ui/Sheet'
import { CutenessPanel } from './CutenessPanel'
import { EnhancePanel } from './EnhancePanel'
import { PhotoThumbnail } from './PhotoThumbnail'

const TOOL_ICONS = { enhance: WandSparkles, cuteness: Gauge }
const THUMBNAIL_WIDTH = 76

interface PhotoAssistantProps {
  /** The id of the listing or showcase profile, which need not be saved yet. */
  readonly petId: string
  readonly photos: readonly DraftPhoto[]
  readonly onChange: (photos: DraftPhoto[]) => void
}

interface ToolProps extends PhotoAssistantProps {
  readonly tool: keyof typeof TOOL_ICONS
}

function ToolContent({
  tool,
  petId,
  photos,
  onChange,
  onClose,
}: ToolProps & { readonly onClose: () => void }): JSX.Element | null {
  const { t } = useTranslation()
  const history = useCutenessHistory(petId).data
  const [selectedId, setSelectedId] = useState<string>()
  const selectedPhoto = photos.find(({ id }) => id === selectedId) ?? photos[0]
  if (!selectedPhoto) return null
  const results = new Map(history?.map((result) => [result.id, result]))
  const otherPhotos = photos.filter((photo) => photo !== selectedPhoto)

  function replaceSelectedPhoto(replacement: DraftPhoto): void {
    onChange(
      photos
        .filter((photo) => photo.id !== replacement.id)
        .map((photo) => (photo === selectedPhoto ? replacement : photo)),
    )
    onClose()
  }

  return (
    <>
      {photos.length > 1 && (
        <Carousel gap="xs">
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              label={t('common.photoPosition', { position: index + 1, total: photos.length })}
              width={THUMBNAIL_WIDTH}
              score={results.get(photo.id)?.score}
              selected={photo === selectedPhoto}
              onPress={() => setSelectedId(photo.id)}
            />
          ))}
        </Carousel>
      )}
      {tool === 'enhance' ? (
        <EnhancePanel
          key={selectedPhoto.id}
          photo={selectedPhoto}
          onReplace={replaceSelectedPhoto}
          onDiscard={onClose}
        />
      ) : (
        <CutenessPanel
          key={selectedPhoto.id}
          petId={petId}
          photo={selectedPhoto}
          storedResult={results.get(selectedPhoto.id)}
          isCover={selectedPhoto === photos[0]}
          onUseAsCover={() => onChange([selectedPhoto, ...otherPhotos])}
        />
      )}
    </>
  )
}

function ToolButton(props: ToolProps): JSX.Element {
  const { t } = useTranslation()
  const requireSignIn = useRequireSignIn()
  const [isOpen, setIsOpen] = useState(false)
  const title = t(`assistant.${props.tool}.title`)
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <Button
        variant="tonal"
        icon={TOOL_ICONS[props.tool]}
        label={title}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      <Sheet visible={isOpen} title={title} onClose={closeSheet}>
        <ToolContent {...props} onClose={closeSheet} />
      </Sheet>
    </>
  )
}

/** "Enhance photo" and "Cuteness Meter" for the photos of an editor. */
export function PhotoAssistant(props: PhotoAssistantProps): JSX.Element | null {
  if (props.photos.length === 0) return null
  return (
    <ButtonRow>
      <ToolButton tool="enhance" {...props} />
      <ToolButton tool="cuteness" {...props} />
    </ButtonRow>
  )
}
