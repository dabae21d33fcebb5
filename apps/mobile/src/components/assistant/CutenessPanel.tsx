import Sparkles from 'lucide-react-native/icons/sparkles'
import type { CutenessResult } from '@pulang/shared/contracts/assistant'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAiQuota, useScorePhoto } from '@/hooks/api/use-assistant'
import type { DraftPhoto } from '@/lib/draft-photo'
import { getErrorCode } from '@/lib/request-error'
import { radii } from '@/theme/tokens'
import { DraftPhotoImage } from '../photos/DraftPhotoImage'
import { Button } from '../ui/Button'
import { AiErrorNotice, AiQuotaNote } from './AiNotes'
import { PREVIEW_HEIGHT } from './ComparisonSlider'
import { CoverButton } from './CoverButton'
import { CutenessBreakdown } from './CutenessBreakdown'

interface CutenessPanelProps {
  readonly petId: string
  readonly photo: DraftPhoto
  readonly storedResult: CutenessResult | undefined
  readonly isCover: boolean
  readonly onUseAsCover: () => void
}

export function CutenessPanel({
  petId,
  photo,
  storedResult,
  isCover,
  onUseAsCover,
}: CutenessPanelProps): JSX.Element {
  const { t } = useTranslation()
  const quota = useAiQuota()
  const scoring = useScorePhoto(petId)
  const result = scoring.data ?? storedResult

  if (result) {
    return (
      <CutenessBreakdown result={result}>
        <CoverButton isCover={isCover} onPress={onUseAsCover} />
      </CutenessBreakdown>
    )
  }
  return (
    <>
      <DraftPhotoImage photo={photo} size="large" contentFit="contain" style={styles.photo} />
      <AiErrorNotice error={scoring.error} />
      <AiQuotaNote />
      <Button
        icon={Sparkles}
        label={t('assistant.cuteness.scoreThis')}
        loading={scoring.isPending}
        disabled={quota?.remaining === 0 || getErrorCode(scoring.error) === 'NO_PET_FOUND'}
        onPress={() => scoring.mutate(photo)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  photo: { height: PREVIEW_HEIGHT, borderRadius: radii.card },
})
