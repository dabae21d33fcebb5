import Cpu from 'lucide-react-native/icons/cpu'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useAiQuota } from '@/hooks/api/use-assistant'
import { getErrorCode, translateError } from '@/lib/request-error'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'

/** Shows the calls that remain today, or the limit message when none do. */
export function AiQuotaNote(): JSX.Element | null {
  const { t } = useTranslation()
  const quota = useAiQuota()
  if (!quota) return null
  if (quota.remaining === 0) return <Notice tone="warning" message={t('errors.AI_LIMIT_REACHED')} />
  return (
    <Text variant="small" tone="secondary" centered>
      {t('assistant.remaining', { remaining: quota.remaining, limit: quota.limit })}
    </Text>
  )
}

/** Omits the limit error while `AiQuotaNote` shows the same message. */
export function AiErrorNotice({ error }: { readonly error: Error | null }): JSX.Element | null {
  const isLimitShown = useAiQuota()?.remaining === 0
  if (!error || (isLimitShown && getErrorCode(error) === 'AI_LIMIT_REACHED')) return null
  return <Notice tone="danger" message={translateError(error)} />
}

export function EngineLabel({ name }: { readonly name: string }): JSX.Element {
  const { t } = useTranslation()
  return (
    <Row gap="xs">
      <Icon source={Cpu} tone="secondary" size={14} />
      <Text variant="caption" tone="secondary">
        {t('assistant.engine', { name })}
      </Text>
    </Row>
  )
}
