import Check from 'lucide-react-native/icons/check'
import Star from 'lucide-react-native/icons/star'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '../ui/Button'

interface CoverButtonProps extends Pick<ButtonProps, 'loading' | 'onPress'> {
  readonly isCover: boolean
}

export function CoverButton({ isCover, ...buttonProps }: CoverButtonProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <Button
      variant="tonal"
      icon={isCover ? Check : Star}
      label={t(isCover ? 'assistant.cuteness.cover' : 'assistant.cuteness.useAsCover')}
      disabled={isCover}
      {...buttonProps}
    />
  )
}
