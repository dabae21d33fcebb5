import type { CutenessResult } from '@pulang/shared/contracts/assistant'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useDeleteCutenessResult } from '@/hooks/api/use-assistant'
import type { PetGallery } from '@/hooks/use-pet-gallery'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { CoverButton } from './CoverButton'
import { CutenessBreakdown } from './CutenessBreakdown'
import { CutenessCard } from './CutenessCard'

interface CutenessResultCardProps {
  readonly result: CutenessResult
  /** The selected pet, whose cover the photo can become. */
  readonly gallery: PetGallery | undefined
  readonly onDeleted: () => void
}

export function CutenessResultCard({
  result,
  gallery,
  onDeleted,
}: CutenessResultCardProps): JSX.Element {
  const { t } = useTranslation()
  const deletion = useDeleteCutenessResult(onDeleted)
  return (
    <CutenessCard photo={result.photo}>
      <CutenessBreakdown result={result}>
        <ButtonRow>
          {gallery && (
            <CoverButton
              isCover={gallery.photos[0]?.id === result.id}
              loading={gallery.isSaving}
              onPress={() => gallery.setCover(result.id)}
            />
          )}
          <Button
            variant="text"
            icon={Trash}
            label={t('assistant.cuteness.remove')}
            loading={deletion.isPending}
            onPress={() => deletion.mutate({ params: { id: result.id } })}
          />
        </ButtonRow>
      </CutenessBreakdown>
    </CutenessCard>
  )
}
