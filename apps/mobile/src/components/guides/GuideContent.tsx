import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { ReadableGuide } from '@/lib/first-aid'
import { estimateReadingMinutes } from '@/lib/guide-text'
import { radii } from '@/theme/tokens'
import { RichText } from '../rich-text/RichText'
import { Badge } from '../ui/Badge'
import { Column, Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { CATEGORY_STYLES } from './guide-categories'
import { GuidePicture } from './GuidePicture'

export function GuideContent({
  guide,
}: {
  readonly guide: Omit<ReadableGuide, 'slug'>
}): JSX.Element {
  const { t } = useTranslation()
  const { category } = guide
  return (
    <Column gap="lg">
      <GuidePicture name={guide.picture} style={styles.picture} />
      <Column gap="sm">
        <Row wrap>
          <Badge label={t(`learn.guides.categories.${category}`)} {...CATEGORY_STYLES[category]} />
          <Text variant="caption" tone="secondary">
            {t('learn.guides.readingTime', {
              minutes: estimateReadingMinutes(guide.body, guide.locale),
            })}
          </Text>
        </Row>
        {guide.title !== '' && (
          <Text variant="headline" role="heading" aria-level={2}>
            {guide.title}
          </Text>
        )}
        <Text variant="subtitle" tone="secondary" style={styles.summary}>
          {guide.summary}
        </Text>
      </Column>
      <RichText markdown={guide.body} />
      <Notice message={t('learn.guides.disclaimer')} />
    </Column>
  )
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.card },
  summary: { fontWeight: '400' },
})
