import { AGE_UNITS, DATE_ORDERS, SAME_NAME_ACTIONS } from '@pulang/shared/rules/imports'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import type { ImportPreview, ImportSettings } from '@/hooks/api/use-listing-import'
import { ChoiceField } from '../form/ChoiceField'
import { SelectField } from '../form/SelectField'
import { buildStateOptions } from '../form/common-options'
import { buildSpeciesOptions } from '../listings/pet-options'
import { Card } from '../ui/Card'
import { buildOptions } from '../ui/option'

interface ImportQuestionsProps {
  readonly preview: ImportPreview
  readonly onChange: (changes: ImportSettings) => void
}

/** Asks once for each setting that the file does not determine. */
export function ImportQuestions({ preview, onChange }: ImportQuestionsProps): JSX.Element | null {
  const { t } = useTranslation()
  const { settings } = preview
  const { questions, sheet, sheets } = preview.result
  if (questions.length === 0 && sheets.length < 2) return null

  return (
    <Card>
      {sheets.length > 1 && (
        <ChoiceField
          label={t('imports.preview.sheet')}
          options={buildOptions(sheets, (name) => name)}
          value={sheet}
          onChange={(name) => onChange({ sheet: name, columns: undefined })}
        />
      )}
      {questions.includes('sameName') && (
        <ChoiceField
          label={t('imports.questions.sameName')}
          hint={t('imports.questions.sameNameHint')}
          options={buildOptions(SAME_NAME_ACTIONS, (action) => t(`imports.questions.${action}`))}
          value={settings.sameName}
          onChange={(sameName) => onChange({ sameName })}
        />
      )}
      {questions.includes('ageUnit') && (
        <ChoiceField
          label={t('imports.questions.ageUnit')}
          options={buildOptions(AGE_UNITS, (unit) => t(`imports.questions.${unit}`))}
          value={settings.ageUnit}
          onChange={(ageUnit) => onChange({ ageUnit })}
        />
      )}
      {questions.includes('dateOrder') && (
        <ChoiceField
          label={t('imports.questions.dateOrder')}
          options={buildOptions(DATE_ORDERS, (order) => t(`imports.questions.${order}`))}
          value={settings.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {questions.includes('defaultSpecies') && (
        <SelectField
          label={t('imports.questions.defaultSpecies')}
          options={[
            { value: undefined, label: t('imports.questions.leaveEmpty') },
            ...buildSpeciesOptions(),
          ]}
          value={settings.defaultSpecies}
          onChange={(defaultSpecies) => onChange({ defaultSpecies })}
        />
      )}
      {questions.includes('defaultState') && (
        <SelectField
          label={t('imports.questions.defaultState')}
          options={buildStateOptions()}
          value={settings.defaultState}
          onChange={(defaultState) => onChange({ defaultState })}
        />
      )}
    </Card>
  )
}
