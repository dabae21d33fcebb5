import type { FileColumn } from '@pulang/shared/contracts/imports'
import { IMPORT_COLUMNS, type ImportColumn } from '@pulang/shared/rules/imports'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import type { ImportSettings } from '@/hooks/api/use-listing-import'
import { SelectField } from '../form/SelectField'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

const NO_INDEX = -1

interface ColumnSheetProps {
  readonly fileColumns: readonly FileColumn[]
  readonly onApply: (changes: ImportSettings) => void
  readonly onClose: () => void
}

/** Chooses the file's column for each detail of a pet. Mount it to open it. */
export function ColumnSheet({ fileColumns, onApply, onClose }: ColumnSheetProps): JSX.Element {
  const { t } = useTranslation()
  const [columns, setColumns] = useState(fileColumns.map(({ column }) => column))
  const headerOptions = fileColumns.flatMap(({ header, isPrivate }, index) => {
    const label = header || t('imports.mapping.untitled', { position: index + 1 })
    return isPrivate ? [] : { value: index, label }
  })

  function assignColumn(column: ImportColumn, selectedIndex: number): void {
    const otherColumns = columns.map((current) => (current === column ? null : current))
    setColumns(otherColumns.map((current, index) => (index === selectedIndex ? column : current)))
  }

  function applyColumns(): void {
    onClose()
    onApply({ columns: columns.join(',') })
  }

  return (
    <Sheet
      visible
      tall
      title={t('imports.mapping.title')}
      onClose={onClose}
      footer={<Button label={t('imports.mapping.apply')} onPress={applyColumns} />}
    >
      <Text tone="secondary">{t('imports.mapping.intro')}</Text>
      {fileColumns.some(({ isPrivate }) => isPrivate) && (
        <Notice message={t('imports.mapping.private')} />
      )}
      {IMPORT_COLUMNS.map((column) => {
        const example = fileColumns[columns.indexOf(column)]?.example
        return (
          <SelectField
            key={column}
            label={t(`imports.columns.${column}`)}
            hint={example && t('imports.mapping.example', { example })}
            options={[{ value: NO_INDEX, label: t('imports.mapping.none') }, ...headerOptions]}
            value={columns.indexOf(column)}
            onChange={(index) => assignColumn(column, index)}
          />
        )
      })}
    </Sheet>
  )
}
