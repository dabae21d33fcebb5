import { useImperativeHandle, useRef, useState, type JSX } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, type TextInput } from 'react-native'
import {
  applyMarkdownFormat,
  type MarkdownFormat,
  type TextSelection,
} from '@/lib/markdown-formats'
import type { FieldBinding } from '../form/field-binding'
import { TextField } from '../form/TextField'
import { Column } from '../ui/Layout'
import { FormatToolbar } from './FormatToolbar'

// Leaves room for the keyboard and the Save button, so the caret stays visible in a long text.
const WINDOW_HEIGHT_RATIO = 0.34

export function RichTextField<Values extends FieldValues>(
  binding: FieldBinding<Values, Values>,
): JSX.Element {
  const { t } = useTranslation()
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO
  const {
    field: { ref: fieldRef, value, onChange },
    fieldState,
  } = useController(binding)
  const text: string = value
  const inputRef = useRef<TextInput>(null)
  const selectionRef = useRef<TextSelection>({ start: text.length, end: text.length })
  // Set only after formatting: a selection that is always controlled makes Android's caret jump.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>()
  useImperativeHandle(fieldRef, () => inputRef.current, [])

  function applyFormat(format: MarkdownFormat): void {
    const result = applyMarkdownFormat(text, selectionRef.current, format)
    const selection = { start: result.caretIndex, end: result.caretIndex }
    inputRef.current?.focus()
    selectionRef.current = selection
    onChange(result.text)
    setRequestedSelection(selection)
  }

  return (
    <Column gap="xs">
      <TextField
        ref={inputRef}
        multiline
        scrollEnabled
        label={t('learn.manage.body')}
        error={fieldState.error?.message}
        value={text}
        selection={requestedSelection}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection
          setRequestedSelection(undefined)
        }}
        style={{ height }}
      />
      <FormatToolbar onSelect={applyFormat} />
    </Column>
  )
}
