import type { ArticleCard } from '@pulang/shared/contracts/news'
import type { JSX, PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import { formatDate } from '@/lib/format'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { PressableCard } from '../ui/Card'
import { Illustration } from '../ui/Illustration'
import { Column } from '../ui/Layout'
import { Text } from '../ui/Text'
import { ArticlePicture } from './ArticlePicture'

interface ArticleCardProps {
  readonly article: ArticleCard
  readonly onPress: () => void
}

interface HeadlineProps extends PropsWithChildren {
  readonly article: ArticleCard
  readonly variant: 'strong' | 'title'
}

function Headline({ article, variant, children }: HeadlineProps): JSX.Element {
  return (
    <>
      <Text variant="caption" tone="action" numberOfLines={1}>
        {article.sourceOrg}
      </Text>
      <Text variant={variant} numberOfLines={3}>
        {article.title}
      </Text>
      {children}
      <Text variant="caption" tone="secondary">
        {formatDate(article.publishedAt)}
      </Text>
    </>
  )
}

export function ArticleRow({
  article,
  onPress,
  children,
}: PropsWithChildren<ArticleCardProps>): JSX.Element {
  return (
    <PressableCard onPress={onPress} style={styles.row}>
      <Column gap="xs" fill>
        <Headline article={article} variant="strong" />
        {children}
      </Column>
      {article.imageUrl !== null && <ArticlePicture article={article} style={styles.thumbnail} />}
    </PressableCard>
  )
}

export function ArticleTile({ article, onPress }: ArticleCardProps): JSX.Element {
  const backgroundColor = useColors().tint
  return (
    <PressableCard flush onPress={onPress}>
      {article.imageUrl === null ? (
        <Column align="center" justify="center" style={[styles.cover, { backgroundColor }]}>
          <Illustration name="news" />
        </Column>
      ) : (
        <ArticlePicture article={article} size="large" style={styles.cover} />
      )}
      <Column gap="xs" style={styles.tileText}>
        <Headline article={article} variant="title">
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {article.excerpt}
          </Text>
        </Headline>
      </Column>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  thumbnail: { width: 84, height: 84, borderRadius: radii.control },
  cover: { aspectRatio: 16 / 10 },
  tileText: { padding: spacing.lg },
})
