import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Sticker from 'lucide-react-native/icons/sticker'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { GuideLibrary } from '@/components/guides/GuideLibrary'
import { NewsList } from '@/components/news/NewsList'
import { IconButton } from '@/components/ui/IconButton'
import { Screen, ScrollContent } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'

export function LearnTabScreen(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [section, setSection] = useState<'guides' | 'news'>('guides')
  const title = t('common.tabs.learn')
  const sectionOptions = [
    { value: 'guides', label: t('learn.guides.title'), icon: BookOpen },
    { value: 'news', label: t('learn.news.title'), icon: Newspaper },
  ] as const

  return (
    <Screen
      isRoot
      title={title}
      actions={
        <IconButton
          icon={Sticker}
          label={t('learn.stickers.title')}
          onPress={() => navigation.navigate('Stickers')}
        />
      }
      toolbar={
        <SegmentedControl
          label={title}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'news' ? (
        <NewsList />
      ) : (
        <ScrollContent>
          <GuideLibrary />
        </ScrollContent>
      )}
    </Screen>
  )
}
