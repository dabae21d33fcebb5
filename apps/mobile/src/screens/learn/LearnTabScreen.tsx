import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Sticker from 'lucide-react-native/icons/sticker'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { GuideLibrary } from '@/components/guides/GuideLibrary'
import { NewsList } from '@/components/news/NewsList'
import { IconButton } from '@/components/ui/IconButton'
import { SegmentedScreen } from '@/components/ui/SegmentedScreen'

export function LearnTabScreen(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <SegmentedScreen
      isRoot
      title={t('common.tabs.learn')}
      actions={
        <IconButton
          icon={Sticker}
          label={t('learn.stickers.title')}
          onPress={() => navigation.navigate('Stickers')}
        />
      }
      segments={[
        {
          value: 'guides',
          label: t('learn.guides.title'),
          icon: BookOpen,
          content: <GuideLibrary />,
        },
        { value: 'news', label: t('learn.news.title'), icon: Newspaper, content: <NewsList /> },
      ]}
    />
  )
}
