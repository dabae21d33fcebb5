import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@pulang/shared/contracts/notifications'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { SwitchField } from '@/components/form/SwitchField'
import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { useGateways } from '@/gateways/gateways'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useCapabilities } from '@/hooks/api/use-platform'
import { useCurrentUser } from '@/store/session-store'

export function NotificationSettingsScreen(): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { push } = useGateways()
  const { data: capabilities } = useCapabilities()
  const { mutate: updateAccount, isPending, variables } = useUpdateAccount()
  // A switch shows its new position while the request is in flight, and returns if it fails.
  const { pushOptIn = false, mutedCategories = [] } = { ...user, ...(isPending && variables.body) }

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const others = mutedCategories.filter((mutedCategory) => mutedCategory !== category)
    updateAccount({ body: { mutedCategories: isEnabled ? others : [...others, category] } })
  }

  return (
    <ScrollScreen title={t('account.menu.notificationSettings')}>
      {(!push || capabilities?.push === false) && <Notice message={t('account.pushUnavailable')} />}
      <Card>
        <SwitchField
          label={t('account.push')}
          hint={t('account.pushHint')}
          value={pushOptIn}
          onChange={(isEnabled) => updateAccount({ body: { pushOptIn: isEnabled } })}
        />
      </Card>
      <Card>
        <Column gap="none">
          {NOTIFICATION_CATEGORIES.map((category) => (
            <SwitchField
              key={category}
              label={t(`account.categories.${category}`)}
              value={pushOptIn && !mutedCategories.includes(category)}
              disabled={!pushOptIn}
              onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
            />
          ))}
        </Column>
      </Card>
    </ScrollScreen>
  )
}
