import { FLAG_REASONS, type FlagReason } from '@pulang/shared/rules/moderation'
import { useState, type JSX, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceField } from '../form/ChoiceField'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { REASON_ICONS } from './reason-icons'

interface ReasonFormProps extends PropsWithChildren {
  readonly introduction: string
  readonly submitLabel: string
  readonly initialReason?: FlagReason
  readonly isDestructive?: boolean
  readonly isSubmitting: boolean
  readonly onSubmit: (reason: FlagReason) => void
}

/** The content of a sheet that asks for a reason: to flag, to hide or to suspend. */
export function ReasonForm({
  introduction,
  submitLabel,
  initialReason,
  isDestructive,
  isSubmitting,
  onSubmit,
  children,
}: ReasonFormProps): JSX.Element {
  const { t } = useTranslation()
  const [reason, setReason] = useState(initialReason)
  const [isReasonMissing, setIsReasonMissing] = useState(false)
  const options = FLAG_REASONS.map((value) => ({
    value,
    label: t(`trust.reasons.${value}`),
    icon: REASON_ICONS[value],
  }))

  return (
    <>
      <Text tone="secondary">{introduction}</Text>
      <ChoiceField
        label={t('trust.reason')}
        options={options}
        value={reason}
        error={isReasonMissing && !reason ? t('common.validation.required') : undefined}
        onChange={setReason}
      />
      {children}
      <Button
        variant={isDestructive ? 'danger' : 'filled'}
        label={submitLabel}
        loading={isSubmitting}
        onPress={() => (reason ? onSubmit(reason) : setIsReasonMissing(true))}
      />
    </>
  )
}
