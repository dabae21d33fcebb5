import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AdopterCardForm } from '@/components/chat/AdopterCardForm'
import { EditorLoader } from '@/components/form/EditorLoader'
import { useAdopterCard } from '@/hooks/api/use-adopter-card'
import type { ScreenProps } from '@/lib/navigation'

export function AdopterCardScreen({ navigation }: ScreenProps<'AdopterCard'>): JSX.Element {
  const { t } = useTranslation()
  const query = useAdopterCard()
  return (
    <EditorLoader allowsCached title={t('chat.card.ownTitle')} query={query}>
      {(card) => <AdopterCardForm card={card} onDone={navigation.goBack} />}
    </EditorLoader>
  )
}
