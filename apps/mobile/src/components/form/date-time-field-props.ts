import type { FieldProps } from './Field'

export interface DateTimeFieldProps extends FieldProps {
  readonly mode: 'date' | 'datetime'
  /** `yyyy-MM-dd` in `date` mode, and an ISO timestamp in `datetime` mode. */
  readonly value: string | null
  /** Limits what the picker offers. A browser lets the user type past it, so validate too. */
  readonly maximumDate?: Date
  /** Receives null when a browser's input is cleared or incomplete. */
  readonly onChange: (value: string | null) => void
}
