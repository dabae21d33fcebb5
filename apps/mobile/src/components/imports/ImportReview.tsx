import type { ImportRow } from '@pulang/shared/contracts/imports'
import { IMPORT_ACTIONS } from '@pulang/shared/rules/imports'
import { truncateText } from '@pulang/shared/rules/text'
import Columns3 from 'lucide-react-native/icons/columns-3'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import type { ImportPreview, ListingImport } from '@/hooks/api/use-listing-import'
import { Button } from '../ui/Button'
import { Carousel } from '../ui/Carousel'
import { ChipGroup } from '../ui/ChipGroup'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { QueryList } from '../ui/QueryList'
import { Screen } from '../ui/Screen'
import { buildOptions } from '../ui/option'
import { ColumnSheet } from './ColumnSheet'
import { ImportErrorNotice } from './ImportErrorNotice'
import { ImportQuestions } from './ImportQuestions'
import { ImportRowCard } from './ImportRowCard'
import { toLocalQuery } from './local-query'

const ROW_GROUPS = ['all', 'problems', ...IMPORT_ACTIONS] as const
type RowGroup = (typeof ROW_GROUPS)[number]

const MAX_HEADER_LIST_LENGTH = 120

function filterRows(rows: ImportRow[], group: RowGroup): ImportRow[] {
  if (group === 'problems') return rows.filter(({ problems }) => problems.length > 0)
  return group === 'all' ? rows : rows.filter(({ action }) => action === group)
}

interface ImportReviewProps {
  readonly importer: ListingImport
  readonly preview: ImportPreview
}

function FileSummary({ importer, preview: { file, result } }: ImportReviewProps): JSX.Element {
  const { t } = useTranslation()
  const [isMapping, setIsMapping] = useState(false)
  const unusedColumns = result.columns.filter(({ column, example }) => !column && example)
  const headers = truncateText(
    unusedColumns.map(({ header, example }) => header || example).join(', '),
    MAX_HEADER_LIST_LENGTH,
  )
  return (
    <>
      <ListGroup>
        <ListRow
          icon={FileSpreadsheet}
          iconTone="success"
          title={file.name}
          subtitle={t('imports.preview.notSaved')}
          onPress={importer.chooseFile}
        />
        <ListRow
          icon={Columns3}
          iconTone={headers ? 'warning' : 'success'}
          title={t('imports.mapping.title')}
          subtitle={
            headers ? t('imports.mapping.unused', { headers }) : t('imports.mapping.allUsed')
          }
          onPress={() => setIsMapping(true)}
        />
      </ListGroup>
      {isMapping && (
        <ColumnSheet
          fileColumns={result.columns}
          onApply={importer.changeSettings}
          onClose={() => setIsMapping(false)}
        />
      )}
    </>
  )
}

/** Shows what each row would become, before anything is saved. */
export function ImportReview({ importer, preview }: ImportReviewProps): JSX.Element {
  const { t } = useTranslation()
  const [selectedGroup, setSelectedGroup] = useState<RowGroup>('all')
  const { rows, questions } = preview.result
  const countRows = (group: RowGroup): number => filterRows(rows, group).length
  const items = filterRows(rows, selectedGroup).map((row) => ({ id: String(row.row), row }))
  const importedCount = rows.length - countRows('skipped')
  const mayDuplicate = questions.includes('sameName') && !preview.settings.sameName

  const groupOptions = buildOptions(
    ROW_GROUPS.filter((group) => group === selectedGroup || countRows(group) > 0),
    (group) => `${t(`imports.groups.${group}`)} ${countRows(group)}`,
  )

  const header = (
    <>
      <FileSummary importer={importer} preview={preview} />
      <ImportQuestions preview={preview} onChange={importer.changeSettings} />
      <Carousel>
        <ChipGroup
          label={t('imports.preview.filter')}
          options={groupOptions}
          value={selectedGroup}
          onChange={setSelectedGroup}
        />
      </Carousel>
    </>
  )
  const footer = (
    <>
      <ImportErrorNotice importer={importer} />
      <Button
        label={t('imports.preview.save', { count: importedCount })}
        disabled={importedCount === 0 || mayDuplicate}
        loading={importer.isSaving || importer.isPreviewing}
        onPress={importer.saveImport}
      />
    </>
  )

  return (
    <Screen title={t('imports.title')} footer={footer}>
      <QueryList
        query={toLocalQuery(items)}
        header={header}
        renderItem={({ row }) => <ImportRowCard row={row} />}
        empty={{
          illustration: 'spreadsheet',
          title: t('imports.preview.noRowsTitle'),
          message: t('imports.preview.noRowsBody'),
        }}
      />
    </Screen>
  )
}
