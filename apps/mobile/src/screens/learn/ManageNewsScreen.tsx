import Plus from 'lucide-react-native/icons/plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { FeedList } from '@/components/news/FeedList'
import { ManagedArticleList } from '@/components/news/ManagedArticleList'
import { IconButton } from '@/components/ui/IconButton'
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
  const addAction = {
    label: t(`learn.manage.${section}.new`),
    icon: Plus,
    onPress: (): void => navigation.navigate(section === 'feeds' ? 'FeedEditor' : 'ArticleEditor'),
  }
  return (
    <Screen
      width="wide"
      title={title}
      actions={<IconButton {...addAction} />}
      toolbar={
        <SegmentedControl
          label={title}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'feeds' ? (
        <FeedList addAction={addAction} />
      ) : (
        <ManagedArticleList addAction={addAction} />
      )}
    </Screen>
  )
}
