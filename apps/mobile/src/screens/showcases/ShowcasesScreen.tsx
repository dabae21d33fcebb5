import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ShowcaseCard } from '@/components/showcases/ShowcaseCard'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { Button } from '@/components/ui/Button'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useColumnCount } from '@/components/ui/screen-layout'
import { DetailSkeleton } from '@/components/ui/Skeleton'
import { useOwnShowcases } from '@/hooks/api/use-showcases'
import type { ScreenProps } from '@/lib/navigation'

const MIN_CARD_WIDTH = 280

function ShowcaseList(): JSX.Element {
  const { t } = useTranslation()
  return (
    <QueryList
      query={useOwnShowcases()}
      columnCount={useColumnCount(MIN_CARD_WIDTH)}
      header={<PendingWrites kind="showcase" />}
      skeleton={<DetailSkeleton />}
      empty={{
        illustration: 'pets',
        title: t('showcase.emptyTitle'),
        message: t('showcase.emptyBody'),
      }}
      renderItem={(showcase) => <ShowcaseCard showcase={showcase} />}
    />
  )
}

export function ShowcasesScreen({ navigation }: ScreenProps<'Showcases'>): JSX.Element {
  const { t } = useTranslation()
  return (
    <Screen
      title={t('showcase.title')}
      footer={
        <Button
          icon={Plus}
          label={t('showcase.add')}
          onPress={() => navigation.navigate('ShowcaseEditor')}
        />
      }
    >
      <ShowcaseList />
    </Screen>
  )
}
