import Plus from 'lucide-react-native/icons/plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { FeedList } from '@/components/news/FeedList'
import { ManagedArticleList } from '@/components/news/ManagedArticleList'
import { Button } from '@/components/ui/Button'
import { buildOptions } from '@/components/ui/option'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import type { ScreenProps } from '@/lib/navigation'

const SECTIONS = ['articles', 'feeds'] as const

export function ManageNewsScreen({ navigation }: ScreenProps<'ManageNews'>): JSX.Element {
  const { t } = useTranslation()
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('articles')
  const title = t('learn.news.title')
  const sectionOptions = buildOptions(SECTIONS, (name) => t(`learn.manage.${name}.title`))
  const addButton = (
    <Button
      icon={Plus}
      label={t(`learn.manage.${section}.new`)}
      onPress={() => navigation.navigate(section === 'feeds' ? 'FeedEditor' : 'ArticleEditor')}
    />
  )
  return (
    <Screen
      width="wide"
      title={title}
      footer={addButton}
      toolbar={
        <SegmentedControl
          label={title}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'feeds' ? <FeedList /> : <ManagedArticleList />}
    </Screen>
  )
}
