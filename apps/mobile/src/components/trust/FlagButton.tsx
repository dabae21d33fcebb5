import type { HideableType } from '@pulang/shared/rules/moderation'
import { hasRole } from '@pulang/shared/rules/roles'
import Flag from 'lucide-react-native/icons/flag'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { useCurrentUser } from '@/store/session-store'
import { Button } from '../ui/Button'
import { FlagSheet } from './FlagSheet'
import { HideItemButton } from './HideItemButton'

interface FlagButtonProps {
  readonly targetType: HideableType
  readonly targetId: string
}

export function FlagButton(target: FlagButtonProps): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const requireSignIn = useRequireSignIn()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        variant="text"
        icon={Flag}
        label={t(`trust.flag.${target.targetType}`)}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      <FlagSheet {...target} visible={isOpen} onClose={() => setIsOpen(false)} />
      {hasRole(user, 'moderator') && <HideItemButton {...target} />}
    </>
  )
}
