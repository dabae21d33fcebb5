import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@pulang/shared/contracts/notifications'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MenuRow } from '@/components/account/MenuRow'
import { SwitchField } from '@/components/form/SwitchField'
import { CATEGORY_STYLES } from '@/components/notifications/category-styles'
import { Card } from '@/components/ui/Card'
import { IconTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { ListGroup } from '@/components/ui/ListGroup'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { useGateways } from '@/gateways/gateways'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useCapabilities } from '@/hooks/api/use-platform'
import { useCurrentUser } from '@/store/session-store'
import { spacing } from '@/theme/tokens'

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
      <ListGroup>
        {NOTIFICATION_CATEGORIES.map((category) => (
          <Row key={category} gap="md" style={styles.category}>
            <IconTile {...CATEGORY_STYLES[category]} />
            <Column fill>
              <SwitchField
                label={t(`account.categories.${category}`)}
                hint={t(`account.categoryHints.${category}`)}
                value={pushOptIn && !mutedCategories.includes(category)}
                disabled={!pushOptIn}
                onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
              />
            </Column>
          </Row>
        ))}
      </ListGroup>
      <Section title={t('account.sections.subscriptions')}>
        <ListGroup>
          <MenuRow screen="AlertSettings" />
          <MenuRow screen="SavedSearches" />
        </ListGroup>
      </Section>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  category: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
