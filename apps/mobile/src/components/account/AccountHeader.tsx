import type { User } from '@pulang/shared/contracts/account'
import { formatMobileNumber } from '@pulang/shared/rules/contact'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { formatErasureDate } from '@/lib/erasure-date'
import { useCurrentUser } from '@/store/session-store'
import { Button } from '../ui/Button'
import { Card, PressableCard } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Illustration } from '../ui/Illustration'
import { Column, Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { UserSummary } from './UserSummary'

function ProfileCard({ user }: { readonly user: User }): JSX.Element {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <PressableCard onPress={() => navigate('Profile')}>
      <UserSummary user={user} isLarge />
      <Divider />
      <Row gap="xs">
        <Column fill>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {formatMobileNumber(user.authId)}
          </Text>
        </Column>
        <Text variant="label" tone="action">
          {t('account.profile')}
        </Text>
        <Icon source={ChevronRight} tone="action" />
      </Row>
    </PressableCard>
  )
}

function WelcomeCard(): JSX.Element {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <Card>
      <Column gap="xs" align="center">
        <Illustration name="signIn" width={140} />
        <Text variant="title" centered>
          {t('account.signIn.title')}
        </Text>
        <Text variant="small" tone="secondary" centered>
          {t('account.signIn.body')}
        </Text>
      </Column>
      <Button label={t('account.signIn.action')} onPress={() => navigate('SignIn')} />
    </Card>
  )
}

export function AccountHeader(): JSX.Element {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const user = useCurrentUser()
  if (!user) return <WelcomeCard />
  const date = user.deletionRequestedAt && formatErasureDate(user.deletionRequestedAt)
  return (
    <>
      {date !== null && (
        <Notice
          tone="warning"
          message={t('trust.deletion.requested', { date })}
          action={{
            label: t('trust.deletion.pendingTitle'),
            onPress: () => navigate('PendingDeletion'),
          }}
        />
      )}
      <ProfileCard user={user} />
    </>
  )
}
