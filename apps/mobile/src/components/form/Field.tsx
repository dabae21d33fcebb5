import type { JSX, PropsWithChildren } from 'react'
import { Column } from '../ui/Layout'
import { Text } from '../ui/Text'

export interface FieldProps {
  readonly label: string
  readonly hint?: string
  /** Replaces the hint. */
  readonly error?: string
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): JSX.Element {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error) && (
        <Text variant="small" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      )}
    </Column>
  )
}
