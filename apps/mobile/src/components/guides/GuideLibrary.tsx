import { GUIDE_CATEGORIES, type GuideCategory } from '@pulang/shared/rules/guides'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useGuides } from '@/hooks/api/use-guides'
import { useIsOnline } from '@/hooks/use-is-online'
import type { ReadableGuide } from '@/lib/first-aid'
import { searchGuides } from '@/lib/guide-text'
import { maxWidths } from '@/theme/tokens'
import { NearestVetButton } from '../directory/NearestVetButton'
import { Badge } from '../ui/Badge'
import { Carousel } from '../ui/Carousel'
import { ChipGroup } from '../ui/ChipGroup'
import { EmptyState } from '../ui/EmptyState'
import { Column, Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { QueryFallback, type QueryState } from '../ui/QueryView'
import { ScrollContent } from '../ui/Screen'
import { SearchField } from '../ui/SearchField'
import { Section } from '../ui/Section'
import { RowsSkeleton } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { CATEGORY_STYLES } from './guide-categories'
import { GuideGrid } from './GuideGrid'

interface CategorySectionProps {
  readonly category: GuideCategory
  readonly guides: ReadableGuide[]
}

function CategorySection({ category, guides }: CategorySectionProps): JSX.Element | null {
  const { t } = useTranslation()
  const title = t(`learn.guides.categories.${category}`)
  if (guides.length === 0) return null
  if (category !== 'first_aid') {
    return (
      <Section title={title}>
        <GuideGrid guides={guides} />
      </Section>
    )
  }
  return (
    <Column>
      <Row wrap justify="space-between">
        <Text variant="subtitle" role="heading" aria-level={2}>
          {title}
        </Text>
        <Badge tone="success" icon={CloudOff} label={t('learn.guides.alwaysOffline')} />
      </Row>
      <GuideGrid layout="tiles" guides={guides} />
      <View style={styles.vetButton}>
        <NearestVetButton />
      </View>
    </Column>
  )
}

function DownloadStatus({ download }: { readonly download: QueryState }): JSX.Element {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (isOnline) return <QueryFallback query={download} skeleton={<RowsSkeleton />} />
  return <Notice icon={CloudOff} message={t('learn.guides.onlyFirstAid')} />
}

export function GuideLibrary(): JSX.Element {
  const { t } = useTranslation()
  const { guides, isComplete, download } = useGuides()
  const [searchText, setSearchText] = useState('')
  const [selectedCategory, setSelectedCategory] = useState<GuideCategory>()
  const matches = searchGuides(guides, searchText).filter(
    ({ category }) => !selectedCategory || category === selectedCategory,
  )

  const categoryOptions = GUIDE_CATEGORIES.map((value) => ({
    value,
    label: t(`learn.guides.categories.${value}`),
    icon: CATEGORY_STYLES[value].icon,
  }))

  function clearFilters(): void {
    setSearchText('')
    setSelectedCategory(undefined)
  }

  return (
    <ScrollContent>
      <Column gap="xs">
        <SearchField label={t('learn.guides.search')} value={searchText} onChange={setSearchText} />
        <Carousel>
          <ChipGroup
            label={t('learn.guides.category')}
            options={[{ value: undefined, label: t('learn.guides.all') }, ...categoryOptions]}
            value={selectedCategory}
            onChange={setSelectedCategory}
          />
        </Carousel>
      </Column>
      {searchText.trim() ? (
        <GuideGrid guides={matches} />
      ) : (
        GUIDE_CATEGORIES.map((category) => (
          <CategorySection
            key={category}
            category={category}
            guides={matches.filter((guide) => guide.category === category)}
          />
        ))
      )}
      {!isComplete && <DownloadStatus download={download} />}
      {isComplete && matches.length === 0 && (
        <EmptyState
          illustration="learn"
          title={t('learn.guides.noMatchTitle')}
          message={t('learn.guides.noMatchBody')}
          action={{ label: t('learn.guides.showAll'), onPress: clearFilters }}
        />
      )}
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  vetButton: { alignSelf: 'center', width: '100%', maxWidth: maxWidths.narrow },
})
