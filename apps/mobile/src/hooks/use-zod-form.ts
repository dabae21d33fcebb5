import { zodResolver } from '@hookform/resolvers/zod'
import { t } from 'i18next'
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'tooLong' : 'tooBig'
    return t(`common.validation.${key}`, { limit: issue.maximum })
  }
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return t('common.validation.required')
  }
  if (issue.code === 'too_small') {
    const key = issue.origin === 'string' ? 'tooShort' : 'tooSmall'
    return t(`common.validation.${key}`, { limit: issue.minimum })
  }
  return t('common.validation.invalid')
}

/** A form validated by the same schema as the server, with errors in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ defaultValues, resolver: zodResolver(schema, { error: translateIssue }) })
}
