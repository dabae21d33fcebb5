import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AlertForm } from '@/components/reports/AlertForm'
import { QueryFallback } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { DetailSkeleton } from '@/components/ui/Skeleton'
import { useAlertSubscription } from '@/hooks/api/use-alerts'
import type { ScreenProps } from '@/lib/navigation'

export function AlertSettingsScreen({ navigation }: ScreenProps<'AlertSettings'>): JSX.Element {
  const { t } = useTranslation()
  const query = useAlertSubscription()
  const subscription = query.data
  return subscription === undefined ? (
    <ScrollScreen title={t('reports.alerts.title')}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </ScrollScreen>
  ) : (
    // The form opens from the cache, and starts again if another device has changed the settings.
    <AlertForm
      key={JSON.stringify(subscription)}
      subscription={subscription}
      onDone={navigation.goBack}
    />
  )
}
