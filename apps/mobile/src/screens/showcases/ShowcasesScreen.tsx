import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PetGridSkeleton } from '@/components/listings/PetGrid'
import { ShowcaseCard } from '@/components/showcases/ShowcaseCard'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { Button } from '@/components/ui/Button'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useColumnCount } from '@/components/ui/screen-layout'
import { useOwnShowcases } from '@/hooks/api/use-showcases'
import { usePendingWrites } from '@/hooks/use-pending-writes'
import type { ScreenProps } from '@/lib/navigation'

const MIN_CARD_WIDTH = 280

function ShowcaseList(): JSX.Element {
  const { t } = useTranslation()
  const hasPendingWrites = usePendingWrites('showcase').length > 0
  const columnCount = useColumnCount(MIN_CARD_WIDTH)
  return (
    <QueryList
      query={useOwnShowcases()}
      columnCount={columnCount}
      header={hasPendingWrites && <PendingWrites kind="showcase" />}
      skeleton={<PetGridSkeleton rowCount={2} columnCount={columnCount} />}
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
      width="wide"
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
