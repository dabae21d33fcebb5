import Ellipsis from 'lucide-react-native/icons/ellipsis'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { useState, type ComponentProps, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { ActionSheet } from './ActionSheet'
import { IconButton } from './IconButton'

type MenuButtonProps = Pick<ComponentProps<typeof ActionSheet>, 'title' | 'actions'>

/** The "More" button and its sheet of actions. */
export function MenuButton(props: MenuButtonProps): JSX.Element {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        icon={Platform.OS === 'ios' ? Ellipsis : EllipsisVertical}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet visible={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </>
  )
}
