import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { JSX } from 'react'
import { Icon } from './Icon'

export function SelectionMark({ isSelected }: { readonly isSelected: boolean }): JSX.Element {
  return isSelected ? (
    <Icon source={CircleCheck} tone="action" size={24} />
  ) : (
    <Icon source={Circle} tone="secondary" size={24} />
  )
}
