import { t } from 'i18next'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import ImageIcon from 'lucide-react-native/icons/image'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo, type JSX } from 'react'
import type { ImportedPhoto } from '@/hooks/api/use-photo-import'
import { joinFacts } from '@/lib/format'
import { translateErrorCode } from '@/lib/request-error'
import type { Tone } from '@/theme/colors'
import { Card } from '../ui/Card'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface PhotoStatus {
  icon: LucideIcon
  tone: Tone
  text: string
}

function describeStatus({ listing, isAmbiguous, outcome }: ImportedPhoto): PhotoStatus {
  if (!listing) {
    const text = t(isAmbiguous ? 'imports.photos.ambiguous' : 'imports.photos.noMatch')
    return { icon: TriangleAlert, tone: 'warning', text }
  }
  const name = joinFacts([listing.name || t('imports.preview.unnamed'), listing.code])
  if (!outcome)
    return { icon: ImageIcon, tone: 'neutral', text: t('imports.photos.matchedTo', { name }) }
  return outcome === 'added'
    ? { icon: Check, tone: 'success', text: t('imports.photos.addedTo', { name }) }
    : { icon: CircleAlert, tone: 'danger', text: translateErrorCode(outcome) }
}

// Memoised because the list renders again after each of hundreds of uploads.
export const ImportedPhotoRow = memo(function ImportedPhotoRow({
  photo,
}: {
  readonly photo: ImportedPhoto
}): JSX.Element {
  const { icon, tone, text } = describeStatus(photo)
  return (
    <Card accessible>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" fill>
          <Text numberOfLines={1}>{photo.fileName}</Text>
          <Text variant="small" tone="secondary">
            {text}
          </Text>
        </Column>
      </Row>
    </Card>
  )
})
