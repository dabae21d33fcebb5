import IdCard from 'lucide-react-native/icons/id-card'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AdopterCardForm } from '@/components/chat/AdopterCardForm'
import { Notice } from '@/components/ui/Notice'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { RowsSkeleton } from '@/components/ui/Skeleton'
import { useAdopterCard } from '@/hooks/api/use-adopter-card'
import type { ScreenProps } from '@/lib/navigation'

export function AdopterCardScreen({ navigation }: ScreenProps<'AdopterCard'>): JSX.Element {
  const { t } = useTranslation()
  const query = useAdopterCard()
  return (
    <ScrollScreen title={t('chat.card.ownTitle')}>
      <Notice icon={IdCard} message={t('chat.card.intro')} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(card) => <AdopterCardForm card={card} onDone={navigation.goBack} />}
      </QueryView>
    </ScrollScreen>
  )
}
