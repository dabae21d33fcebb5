import { buildRequestPath } from '@pulang/shared/contracts/endpoint'
import { importsApi } from '@pulang/shared/contracts/imports'
import { useNavigation } from '@react-navigation/native'
import FileDown from 'lucide-react-native/icons/file-down'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileUp from 'lucide-react-native/icons/file-up'
import Images from 'lucide-react-native/icons/images'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useDownload } from '@/hooks/api/use-download'
import { useExportPartCount, type ListingImport } from '@/hooks/api/use-listing-import'
import { useLocale } from '@/store/preferences-store'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { ScrollScreen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { ImportErrorNotice } from './ImportErrorNotice'

export function ImportStart({ importer }: { readonly importer: ListingImport }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const download = useDownload()
  const templatePath = buildRequestPath(importsApi.downloadTemplate, {
    query: { locale: useLocale() },
  })
  const partCount = useExportPartCount()
  const downloadCsv = (path: string, fileName: string): void =>
    download.mutate({ path, fileName, mimeType: 'text/csv' })

  function renderExportRow(part: number): JSX.Element {
    const isSplit = partCount > 1
    const path = buildRequestPath(importsApi.exportListings, { query: isSplit ? { part } : {} })
    return (
      <ListRow
        key={part}
        icon={FileDown}
        title={
          isSplit
            ? t('imports.start.exportPart', { part, total: partCount })
            : t('imports.start.export')
        }
        subtitle={t('imports.start.exportHint')}
        disabled={download.isPending}
        onPress={() => downloadCsv(path, isSplit ? `pulang-pets-${part}.csv` : 'pulang-pets.csv')}
      />
    )
  }

  const footer = (
    <>
      <ImportErrorNotice importer={importer} />
      <Button
        icon={FileUp}
        label={t('imports.start.chooseFile')}
        loading={importer.isPreviewing}
        onPress={importer.chooseFile}
      />
      <Text variant="caption" tone="secondary" centered>
        {t('imports.start.limits')}
      </Text>
    </>
  )

  return (
    <ScrollScreen title={t('imports.title')} footer={footer}>
      <EmptyState
        illustration="spreadsheet"
        title={t('imports.start.heading')}
        message={t('imports.start.body')}
      />
      <ListGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={t('imports.start.template')}
          subtitle={t('imports.start.templateHint')}
          disabled={download.isPending}
          onPress={() => downloadCsv(templatePath, 'pulang-template.csv')}
        />
        {Array.from({ length: partCount }, (_unused, index) => renderExportRow(index + 1))}
        <ListRow
          icon={Images}
          title={t('imports.photos.title')}
          subtitle={t('imports.start.photosHint')}
          onPress={() => navigation.navigate('ImportPhotos')}
        />
      </ListGroup>
    </ScrollScreen>
  )
}
