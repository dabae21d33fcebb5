import Images from 'lucide-react-native/icons/images'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ImportedPhotoRow } from '@/components/imports/ImportedPhotoRow'
import { toLocalQuery } from '@/components/imports/local-query'
import { MyPetsButton } from '@/components/imports/MyPetsButton'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { usePhotoImport, type ImportedPhoto } from '@/hooks/api/use-photo-import'

function hasProblem({ listing, outcome = 'added' }: ImportedPhoto): boolean {
  return !listing || outcome !== 'added'
}

interface UploadProgressProps {
  readonly photos: readonly ImportedPhoto[]
  readonly isUploading: boolean
}

function UploadProgress({ photos, isUploading }: UploadProgressProps): JSX.Element {
  const { t } = useTranslation()
  const matched = photos.filter(({ listing }) => listing).length
  const added = photos.filter(({ outcome }) => outcome === 'added').length
  const hasStarted = isUploading || photos.some(({ outcome }) => outcome)
  return (
    <Card>
      <Text variant="strong" role="status">
        {hasStarted
          ? t('imports.photos.progress', { added, total: matched })
          : t('imports.photos.matched', { matched, total: photos.length })}
      </Text>
      {hasStarted && <ProgressBar progress={added / matched} />}
      {isUploading && (
        <Text variant="small" tone="secondary">
          {t('imports.photos.keepOpen')}
        </Text>
      )}
    </Card>
  )
}

export function ImportPhotosScreen(): JSX.Element {
  const { t } = useTranslation()
  const { photos, pendingCount, isMatching, isUploading, choosePhotos, uploadPhotos } =
    usePhotoImport()
  const hasPhotos = photos.length > 0
  const problemsFirst = [
    ...photos.filter(hasProblem),
    ...photos.filter((photo) => !hasProblem(photo)),
  ]
  const chooseAction = { icon: Images, loading: isMatching, onPress: choosePhotos }

  const footer = (
    <>
      {pendingCount > 0 ? (
        <Button
          label={t('imports.photos.upload', { count: pendingCount })}
          loading={isUploading}
          onPress={uploadPhotos}
        />
      ) : (
        <MyPetsButton />
      )}
      <Button
        variant="text"
        label={t('imports.photos.chooseOthers')}
        disabled={isUploading}
        {...chooseAction}
      />
    </>
  )

  return (
    <Screen
      title={t('imports.photos.title')}
      toolbar={hasPhotos && <UploadProgress photos={photos} isUploading={isUploading} />}
      footer={hasPhotos && footer}
    >
      <QueryList
        query={toLocalQuery(problemsFirst)}
        renderItem={(photo) => <ImportedPhotoRow photo={photo} />}
        empty={{
          illustration: 'camera',
          title: t('imports.photos.heading'),
          message: t('imports.photos.body'),
          action: { label: t('imports.photos.choose'), ...chooseAction },
        }}
      />
    </Screen>
  )
}
