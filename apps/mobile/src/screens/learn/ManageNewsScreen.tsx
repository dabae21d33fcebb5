import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { FeedList } from '@/components/news/FeedList'
import { ManagedArticleList } from '@/components/news/ManagedArticleList'
import { Button } from '@/components/ui/Button'
import { SegmentedScreen } from '@/components/ui/SegmentedScreen'
import type { ScreenProps } from '@/lib/navigation'

const SECTIONS = [
  { name: 'articles', List: ManagedArticleList, editorScreen: 'ArticleEditor' },
  { name: 'feeds', List: FeedList, editorScreen: 'FeedEditor' },
] as const

export function ManageNewsScreen({ navigation }: ScreenProps<'ManageNews'>): JSX.Element {
  const { t } = useTranslation()
  const segments = SECTIONS.map(({ name, List, editorScreen }) => ({
    value: name,
    label: t(`learn.manage.${name}.title`),
    content: <List />,
    footer: (
      <Button
        icon={Plus}
        label={t(`learn.manage.${name}.new`)}
        onPress={() => navigation.navigate(editorScreen)}
      />
    ),
  }))
  return <SegmentedScreen title={t('learn.news.title')} segments={segments} />
}
