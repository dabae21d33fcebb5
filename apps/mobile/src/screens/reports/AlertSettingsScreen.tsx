import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { AlertForm } from '@/components/reports/AlertForm'
import { useAlertSubscription } from '@/hooks/api/use-alerts'
import type { ScreenProps } from '@/lib/navigation'

export function AlertSettingsScreen({ navigation }: ScreenProps<'AlertSettings'>): JSX.Element {
  const { t } = useTranslation()
  const query = useAlertSubscription()
  return (
    <EditorLoader allowsCached title={t('reports.alerts.title')} query={query}>
      {(subscription) => (
        // The form starts again if another device has changed the cached settings.
        <AlertForm
          key={JSON.stringify(subscription)}
          subscription={subscription}
          onDone={navigation.goBack}
        />
      )}
    </EditorLoader>
  )
}
