import { buildRequestPath } from '@pulang/shared/contracts/endpoint'
import { privacyApi } from '@pulang/shared/contracts/privacy'
import { PHOTOS_PER_ARCHIVE } from '@pulang/shared/rules/privacy'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import Download from 'lucide-react-native/icons/download'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useDownload } from '@/hooks/api/use-download'
import { useOwnPhotoCount } from '@/hooks/api/use-privacy'
import { translateError } from '@/lib/request-error'
import { useColors } from '@/theme/theme'
import { spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'
import { QueryView } from '../ui/QueryView'
import { Sheet } from '../ui/Sheet'
import { Skeleton } from '../ui/Skeleton'

interface FileRowProps {
  readonly icon: LucideIcon
  readonly title: string
  readonly hint: string
  readonly path: string
  readonly fileName: string
  readonly mimeType: string
}

function FileRow({ icon, title, hint, ...file }: FileRowProps): JSX.Element {
  const colors = useColors()
  const { mutate: downloadFile, isPending, isSuccess, error } = useDownload()
  return (
    <ListRow
      icon={icon}
      iconTone={error ? 'danger' : 'found'}
      title={title}
      subtitle={error ? translateError(error) : hint}
      disabled={isPending}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.action} />
        ) : (
          <Icon source={isSuccess ? Check : Download} tone={isSuccess ? 'success' : 'action'} />
        )
      }
      onPress={() => downloadFile(file)}
    />
  )
}

function ExportFiles(): JSX.Element {
  const { t } = useTranslation()
  const query = useOwnPhotoCount()

  function renderPhotoArchives({ count }: { count: number }): JSX.Element[] {
    const partCount = Math.ceil(count / PHOTOS_PER_ARCHIVE)
    return Array.from({ length: partCount }, (_unused, index) => {
      const part = index + 1
      return (
        <FileRow
          key={part}
          icon={Images}
          title={
            partCount === 1
              ? t('trust.export.photos')
              : t('trust.export.photoPart', { part, partCount })
          }
          hint={t('trust.export.photosHint')}
          path={buildRequestPath(privacyApi.downloadPhotos, { query: { part } })}
          fileName={`pulang-photos-${part}.zip`}
          mimeType={privacyApi.downloadPhotos.download}
        />
      )
    })
  }

  return (
    <>
      <FileRow
        icon={FileText}
        title={t('trust.export.records')}
        hint={t('trust.export.recordsHint')}
        path={buildRequestPath(privacyApi.downloadRecords, {})}
        fileName="pulang-data.json"
        mimeType={privacyApi.downloadRecords.download}
      />
      <QueryView isInline query={query} skeleton={<Skeleton height={64} />}>
        {renderPhotoArchives}
      </QueryView>
    </>
  )
}

export function DataExportRow(): JSX.Element {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const title = t('trust.export.title')
  return (
    <>
      <ListRow icon={Download} iconTone="found" title={title} onPress={() => setIsOpen(true)} />
      <Sheet flush visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ExportFiles />
        <View style={styles.warning}>
          <Notice message={t('trust.export.intro')} />
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
