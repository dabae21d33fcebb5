import type { Photo } from '@pulang/shared/contracts/photos'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Carousel } from '../ui/Carousel'
import { Section } from '../ui/Section'
import { PhotoThumbnail } from './PhotoThumbnail'

interface UnscoredPhotosProps {
  readonly photos: readonly Photo[]
  readonly disabled: boolean
  readonly onSelect: (photo: Photo) => void
}

export function UnscoredPhotos({
  photos,
  disabled,
  onSelect,
}: UnscoredPhotosProps): JSX.Element | null {
  const { t } = useTranslation()
  if (photos.length === 0) return null
  return (
    <Section title={t('assistant.cuteness.unscored')}>
      <Carousel gap="xs">
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            label={t('assistant.cuteness.scorePhoto', { position: index + 1 })}
            width={104}
            disabled={disabled}
            onPress={() => onSelect(photo)}
          />
        ))}
      </Carousel>
    </Section>
  )
}
