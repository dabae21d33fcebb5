import type { LucideIcon } from 'lucide-react-native'

export interface Option<Value> {
  readonly value: Value
  readonly label: string
  readonly icon?: LucideIcon
}

export interface SingleChoiceProps<Value> {
  readonly options: readonly Option<Value>[]
  readonly value: Value | null | undefined
  readonly onChange: (value: Value) => void
}

export function buildOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }))
}
