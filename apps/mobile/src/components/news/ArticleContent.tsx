import type { Article } from '@pulang/shared/contracts/news'
import { getSiteName, isWebUrl } from '@pulang/shared/rules/web-url'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Newspaper from 'lucide-react-native/icons/newspaper'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { isLocalPhoto, type DraftPhoto } from '@/lib/draft-photo'
import { formatDate } from '@/lib/format'
import { openLink } from '@/services/open-link'
import { radii } from '@/theme/tokens'
import { DraftPhotoImage } from '../photos/DraftPhotoImage'
import { RichText } from '../rich-text/RichText'
import { Button } from '../ui/Button'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { ArticlePicture } from './ArticlePicture'

interface ArticleContentProps {
  /** In an editor's preview, the photo may not be uploaded and the URLs may be incomplete. */
  readonly article: Omit<Article, 'id' | 'photo'> & { photo: DraftPhoto | null }
}

function Cover({ article: { photo, imageUrl } }: ArticleContentProps): JSX.Element | null {
  if (photo && isLocalPhoto(photo)) return <DraftPhotoImage photo={photo} style={styles.cover} />
  if (!photo && !isWebUrl(imageUrl ?? '')) return null
  return <ArticlePicture article={{ photo, imageUrl }} size="large" style={styles.cover} />
}

export function ArticleContent({ article }: ArticleContentProps): JSX.Element {
  const { t } = useTranslation()
  const sourceUrl = article.sourceUrl ?? ''
  return (
    <Column gap="lg">
      <Cover article={article} />
      {article.title !== '' && (
        <Text variant="headline" role="heading" aria-level={2}>
          {article.title}
        </Text>
      )}
      <Row gap="md">
        <IconTile icon={Newspaper} />
        <Column gap="none" fill>
          <Text variant="label">{article.sourceOrg}</Text>
          <Text variant="small" tone="secondary">
            {formatDate(article.publishedAt)}
          </Text>
        </Column>
      </Row>
      <RichText markdown={article.body} />
      {isWebUrl(sourceUrl) && (
        <Button
          variant="outline"
          role="link"
          icon={ExternalLink}
          label={t('learn.news.readOriginal', { host: getSiteName(sourceUrl) })}
          onPress={() => openLink(sourceUrl)}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 / 2, borderRadius: radii.card },
})
