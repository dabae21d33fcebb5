import { moderationApi, type HideRequest } from '@pulang/shared/contracts/moderation'
import { StackActions, useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useModerationAction } from '@/hooks/api/use-moderation'
import { Button } from '../ui/Button'
import { HideSheet } from './HideSheet'

/** Lets a moderator hide an item from its own screen, without waiting for a flag. */
export function HideItemButton(target: Readonly<Omit<HideRequest, 'reason'>>): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hideItem = useModerationAction(moderationApi.hideItem)
  const [isOpen, setIsOpen] = useState(false)

  function openCase({ id }: { id: string }): void {
    setIsOpen(false)
    navigation.dispatch(StackActions.replace('ModerationCase', { id }))
  }

  return (
    <>
      <Button
        variant="text"
        icon={EyeOff}
        label={t('trust.case.hideDirectly')}
        onPress={() => setIsOpen(true)}
      />
      <HideSheet
        visible={isOpen}
        isSubmitting={hideItem.isPending}
        onSubmit={(reason) =>
          hideItem.mutate({ body: { ...target, reason } }, { onSuccess: openCase })
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
