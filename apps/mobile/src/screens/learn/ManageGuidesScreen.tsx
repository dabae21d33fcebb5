import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ManagedGuideRow } from '@/components/guides/ManagedGuideRow'
import { Button } from '@/components/ui/Button'
import { CardsSkeleton } from '@/components/ui/CardsSkeleton'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useManagedGuides } from '@/hooks/api/use-guides'
import type { ScreenProps } from '@/lib/navigation'

const MIN_COLUMN_WIDTH = 340

function ManagedGuideList(): JSX.Element {
  const { t } = useTranslation()
  return (
    <QueryList
      query={useManagedGuides()}
      minColumnWidth={MIN_COLUMN_WIDTH}
      skeleton={<CardsSkeleton minColumnWidth={MIN_COLUMN_WIDTH} cardHeight={104} />}
      empty={{
        illustration: 'learn',
        title: t('learn.manage.guides.emptyTitle'),
        message: t('learn.manage.guides.emptyBody'),
      }}
      renderItem={(guide) => <ManagedGuideRow guide={guide} />}
    />
  )
}

export function ManageGuidesScreen({ navigation }: ScreenProps<'ManageGuides'>): JSX.Element {
  const { t } = useTranslation()
  const addButton = (
    <Button
      icon={Plus}
      label={t('learn.manage.guides.new')}
      onPress={() => navigation.navigate('GuideEditor')}
    />
  )
  return (
    <Screen width="wide" title={t('learn.guides.title')} footer={addButton}>
      <ManagedGuideList />
    </Screen>
  )
}
