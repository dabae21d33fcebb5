import { useNavigation } from '@react-navigation/native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useAlertSubscription } from '@/hooks/api/use-alerts'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { formatDistance } from '@/lib/format'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

/** Offers neighbourhood alerts, or shows the area that they cover. */
export function AlertsPrompt(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const requireSignIn = useRequireSignIn()
  const { data: subscription } = useAlertSubscription()
  const area = subscription && {
    city: subscription.city,
    radius: formatDistance(subscription.radiusKm),
  }
  return (
    <ListGroup>
      <ListRow
        icon={BellRing}
        iconTone={area ? 'success' : 'action'}
        title={t('reports.alerts.title')}
        subtitle={area ? t('reports.alerts.summary', area) : t('reports.alerts.offer')}
        onPress={() => requireSignIn(() => navigation.navigate('AlertSettings'))}
      />
    </ListGroup>
  )
}
