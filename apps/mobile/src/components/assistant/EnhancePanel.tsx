import type { Photo } from '@pulang/shared/contracts/photos'
import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import Undo2 from 'lucide-react-native/icons/undo-2'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useEffect, useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { DraftPhoto } from '@/lib/draft-photo'
import { joinFacts } from '@/lib/format'
import { translateError } from '@/lib/request-error'
import { createEnhancementPreview } from '@/services/photos/enhancement-preview'
import { radii, TOUCH_TARGET } from '@/theme/tokens'
import { SwitchField } from '../form/SwitchField'
import { PhotoImage } from '../photos/PhotoImage'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Notice } from '../ui/Notice'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { ComparisonSlider, PREVIEW_HEIGHT } from './ComparisonSlider'

interface EnhancePanelProps {
  /** Read once; remount the panel with a `key` to change it. */
  readonly photo: DraftPhoto
  readonly onReplace: (replacement: Photo) => void
  readonly onDiscard: () => void
}

export function EnhancePanel({ photo, onReplace, onDiscard }: EnhancePanelProps): JSX.Element {
  const { t } = useTranslation()
  const [allowsCrop, setAllowsCrop] = useState(true)
  const {
    mutate: requestPreview,
    data: preview,
    error,
  } = useMutation({ mutationFn: (canCrop: boolean) => createEnhancementPreview(photo, canCrop) })
  useEffect(() => requestPreview(allowsCrop), [requestPreview, allowsCrop])

  if (error) {
    const retryAction = { label: t('common.retry'), onPress: () => requestPreview(allowsCrop) }
    return <Notice tone="danger" message={translateError(error)} action={retryAction} />
  }
  if (!preview) {
    return (
      <SkeletonGroup>
        <Skeleton {...styles.photo} />
        <Skeleton height={TOUCH_TARGET} />
        <Skeleton height={TOUCH_TARGET} />
      </SkeletonGroup>
    )
  }
  if (preview.outcome === 'alreadyEnhanced') {
    return (
      <>
        <PhotoImage
          photo={preview.original}
          size="large"
          contentFit="contain"
          style={styles.photo}
        />
        <Notice message={t('assistant.enhance.alreadyEnhanced')} />
        <Button
          variant="outline"
          icon={Undo2}
          label={t('assistant.enhance.restore')}
          onPress={() => onReplace(preview.original)}
        />
      </>
    )
  }

  const cropSwitch = (
    <SwitchField label={t('assistant.enhance.crop')} value={allowsCrop} onChange={setAllowsCrop} />
  )
  if (preview.outcome === 'unchanged') {
    return (
      <>
        <PhotoImage photo={preview.photo} size="large" contentFit="contain" style={styles.photo} />
        <Notice tone="success" icon={Check} message={t('assistant.enhance.unchanged')} />
        {!allowsCrop && cropSwitch}
      </>
    )
  }

  const { photo: enhancedPhoto, crop, isToneAdjusted } = preview.enhancement
  const changes = joinFacts([
    isToneAdjusted && t('assistant.enhance.toneAdjusted'),
    crop && t('assistant.enhance.cropped'),
  ])
  return (
    <>
      <ComparisonSlider beforeUri={preview.beforeUri} after={enhancedPhoto} />
      <Notice icon={WandSparkles} message={changes} />
      {(crop !== null || !allowsCrop) && cropSwitch}
      <ButtonRow>
        <Button variant="outline" label={t('assistant.enhance.discard')} onPress={onDiscard} />
        <Button
          icon={Check}
          label={t('assistant.enhance.keep')}
          onPress={() => onReplace(enhancedPhoto)}
        />
      </ButtonRow>
      <Text variant="small" tone="secondary" centered>
        {t('assistant.enhance.originalKept')}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  photo: { height: PREVIEW_HEIGHT, borderRadius: radii.card },
})
