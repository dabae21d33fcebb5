import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/EmptyState'
import { ScrollScreen } from '@/components/ui/Screen'
import type { ScreenProps } from '@/lib/navigation'

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): JSX.Element {
  const { t } = useTranslation()
  return (
    <ScrollScreen title="Pulang">
      <EmptyState
        illustration="search"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundBody')}
        action={{ label: t('common.goHome'), onPress: navigation.popToTop }}
      />
    </ScrollScreen>
  )
}
