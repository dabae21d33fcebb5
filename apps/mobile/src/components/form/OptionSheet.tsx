import Check from 'lucide-react-native/icons/check'
import type { JSX } from 'react'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import type { SingleChoiceProps } from '../ui/option'
import { Sheet } from '../ui/Sheet'

interface OptionSheetProps<Value> extends SingleChoiceProps<Value> {
  readonly visible: boolean
  readonly title: string
  readonly onClose: () => void
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): JSX.Element {
  function selectValue(nextValue: Value): void {
    sheetProps.onClose()
    onChange(nextValue)
  }

  return (
    <Sheet flush {...sheetProps}>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          icon={option.icon}
          trailing={option.value === value && <Icon source={Check} tone="action" />}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </Sheet>
  )
}
