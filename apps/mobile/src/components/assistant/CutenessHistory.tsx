import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCutenessHistory, type useScorePhoto } from '@/hooks/api/use-assistant'
import { usePetGallery } from '@/hooks/use-pet-gallery'
import { formatDate, joinFacts } from '@/lib/format'
import { getErrorCode, RequestError, translateError } from '@/lib/request-error'
import { Column } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { QueryList } from '../ui/QueryList'
import { useColumnCount } from '../ui/screen-layout'
import { Section } from '../ui/Section'
import { DetailSkeleton, Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { CutenessCard } from './CutenessCard'
import { CutenessResultCard } from './CutenessResultCard'
import { PhotoThumbnail } from './PhotoThumbnail'
import { UnscoredPhotos } from './UnscoredPhotos'

const MIN_TILE_WIDTH = 120
const MIN_COLUMN_COUNT = 3

interface CutenessHistoryProps {
  readonly petId: string | undefined
  /** Defaults to the latest result. */
  readonly selectedPhotoId: string | undefined
  readonly scoring: ReturnType<typeof useScorePhoto>
  readonly onSelect: (photoId: string | undefined) => void
}

/** The photo that is being scored, or that could not be scored. */
function AttemptCard({ scoring }: Pick<CutenessHistoryProps, 'scoring'>): JSX.Element | null {
  const { t } = useTranslation()
  if (scoring.isIdle || scoring.isSuccess) return null
  const { error, variables: photo } = scoring
  const canRetry = error instanceof RequestError && error.isTransient
  const retryAction = { label: t('common.retry'), onPress: () => scoring.mutate(photo) }
  return (
    <CutenessCard photo={photo}>
      {error ? (
        <Notice
          tone="danger"
          message={translateError(error)}
          action={canRetry ? retryAction : undefined}
        />
      ) : (
        <>
          <Text variant="title">{t('assistant.cuteness.scoring')}</Text>
          <SkeletonGroup>
            <Skeleton height={16} />
            <Skeleton width="70%" height={16} />
          </SkeletonGroup>
        </>
      )}
      {getErrorCode(error) === 'NO_PET_FOUND' && (
        <Text variant="small" tone="secondary">
          {t('assistant.cuteness.noPetHint')}
        </Text>
      )}
    </CutenessCard>
  )
}

/** The current result above a grid of the earlier ones. */
export function CutenessHistory({
  petId,
  selectedPhotoId,
  scoring,
  onSelect,
}: CutenessHistoryProps): JSX.Element {
  const { t } = useTranslation()
  const history = useCutenessHistory(petId)
  const gallery = usePetGallery(petId)
  const columnCount = useColumnCount(MIN_TILE_WIDTH, MIN_COLUMN_COUNT)
  const results = history.data ?? []
  const selectedResult = results.find(({ id }) => id === selectedPhotoId) ?? results[0]
  const currentResult = scoring.isIdle ? selectedResult : scoring.data
  const unscoredPhotos = gallery?.photos.filter(
    (photo) => !results.some(({ id }) => id === photo.id),
  )

  return (
    <QueryList
      query={history}
      columnCount={columnCount}
      scrollResetKey={scoring.variables?.id ?? currentResult?.id}
      skeleton={<DetailSkeleton />}
      empty={{
        illustration: 'camera',
        title: t('assistant.cuteness.introTitle'),
        message: t('assistant.cuteness.introBody'),
      }}
      header={
        <>
          <AttemptCard scoring={scoring} />
          {currentResult && (
            <CutenessResultCard
              result={currentResult}
              gallery={gallery}
              onDeleted={() => onSelect(undefined)}
            />
          )}
          {history.data && unscoredPhotos && (
            <UnscoredPhotos
              photos={unscoredPhotos}
              disabled={scoring.isPending}
              onSelect={scoring.mutate}
            />
          )}
          {results.length > 0 && <Section title={t('assistant.cuteness.history')} />}
        </>
      }
      renderItem={({ id, photo, score, scoredAt }) => (
        <Column gap="xs">
          <PhotoThumbnail
            photo={photo}
            label={joinFacts([t('assistant.cuteness.gauge', { score }), formatDate(scoredAt)])}
            score={score}
            selected={id === currentResult?.id}
            onPress={() => onSelect(id)}
          />
          <Text variant="caption" tone="secondary" centered aria-hidden>
            {formatDate(scoredAt)}
          </Text>
        </Column>
      )}
    />
  )
}
