import type { LucideIcon } from 'lucide-react-native'
import { useRef, type JSX } from 'react'
import { Platform } from 'react-native'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

export interface SheetAction {
  readonly label: string
  readonly icon: LucideIcon
  readonly isDestructive?: boolean
  readonly onPress: () => void
}

interface ActionSheetProps {
  readonly visible: boolean
  readonly title: string
  readonly actions: readonly (SheetAction | false)[]
  readonly onClose: () => void
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): JSX.Element {
  const deferredAction = useRef<SheetAction>(null)

  // iOS cannot present a dialog or a picker until this modal has been dismissed.
  function selectAction(action: SheetAction): void {
    sheetProps.onClose()
    if (Platform.OS === 'ios') deferredAction.current = action
    else action.onPress()
  }

  function runDeferredAction(): void {
    deferredAction.current?.onPress()
    deferredAction.current = null
  }

  return (
    <Sheet flush onDismiss={runDeferredAction} {...sheetProps}>
      {actions
        .filter((action) => action !== false)
        .map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            iconTone={action.isDestructive ? 'danger' : 'neutral'}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
    </Sheet>
  )
}
