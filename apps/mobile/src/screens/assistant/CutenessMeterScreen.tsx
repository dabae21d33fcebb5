import Camera from 'lucide-react-native/icons/camera'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AiQuotaNote } from '@/components/assistant/AiNotes'
import { CutenessHistory } from '@/components/assistant/CutenessHistory'
import { PetFilterChip } from '@/components/assistant/PetFilterChip'
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { useAiQuota, useScorePhoto } from '@/hooks/api/use-assistant'
import { usePhotoPicker } from '@/hooks/use-photo-picker'
import type { ScreenProps } from '@/lib/navigation'

export function CutenessMeterScreen({
  route,
  navigation,
}: ScreenProps<'CutenessMeter'>): JSX.Element {
  const { t } = useTranslation()
  const { petId, photoId } = route.params ?? {}
  const quota = useAiQuota()
  const scoring = useScorePhoto(petId)
  const openPicker = usePhotoPicker({ onPhoto: scoring.mutate })
  const [isPicking, setIsPicking] = useState(false)

  function showSelection(params: { petId?: string; photoId: string | undefined }): void {
    scoring.reset()
    navigation.setParams(params)
  }

  return (
    <Screen
      title={t('assistant.cuteness.title')}
      toolbar={
        <PetFilterChip
          petId={petId}
          onChange={(nextPetId) => showSelection({ petId: nextPetId, photoId: undefined })}
        />
      }
      footer={
        <>
          <AiQuotaNote />
          <Button
            icon={Camera}
            label={t(scoring.isIdle ? 'assistant.cuteness.pick' : 'assistant.cuteness.pickAnother')}
            loading={scoring.isPending}
            disabled={quota?.remaining === 0}
            onPress={() => setIsPicking(true)}
          />
        </>
      }
    >
      <CutenessHistory
        petId={petId}
        selectedPhotoId={photoId}
        scoring={scoring}
        onSelect={(nextPhotoId) => showSelection({ photoId: nextPhotoId })}
      />
      <PhotoSourceSheet
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        onSelect={openPicker}
      />
    </Screen>
  )
}
