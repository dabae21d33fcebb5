import { hasRole } from '@pulang/shared/rules/roles'
import LogOut from 'lucide-react-native/icons/log-out'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AccountHeader } from '@/components/account/AccountHeader'
import { FeatureList } from '@/components/account/FeatureList'
import { LanguageRow } from '@/components/account/LanguageRow'
import { MenuRow } from '@/components/account/MenuRow'
import { DeletionRow } from '@/components/trust/DeletionRow'
import { Button } from '@/components/ui/Button'
import { DetailLayout } from '@/components/ui/DetailLayout'
import { ListGroup } from '@/components/ui/ListGroup'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { usePendingWrites } from '@/hooks/use-pending-writes'
import { useSignOut } from '@/hooks/use-sign-out'
import { useCurrentUser } from '@/store/session-store'

function PersonalSections(): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const hasUnsentWrites = usePendingWrites().length > 0
  return (
    <>
      <AccountHeader />
      {hasRole(user, 'moderator') && (
        <Section title={t('account.sections.team')}>
          <ListGroup>
            <MenuRow screen="ModerationQueue" />
            {hasRole(user, 'admin') && <MenuRow screen="Manage" />}
          </ListGroup>
        </Section>
      )}
      {user && (
        <Section title={t('account.sections.activity')}>
          <ListGroup>
            {hasUnsentWrites && <MenuRow screen="Unsent" />}
            <MenuRow screen="MyPets" />
            <MenuRow screen="Favourites" />
            <MenuRow screen="AdopterCard" />
            <MenuRow screen="MyReports" />
            <MenuRow screen="Showcases" />
            <MenuRow screen="Orders" />
          </ListGroup>
        </Section>
      )}
    </>
  )
}

export function AccountScreen(): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const signOut = useSignOut()
  return (
    // The key resets the scroll position when the user signs in or out.
    <ScrollScreen key={user?.id} isRoot width="wide" title={t('common.tabs.account')}>
      <DetailLayout leading={<PersonalSections />}>
        <Section title={t('account.sections.features')}>
          <FeatureList />
        </Section>
        <Section title={t('account.sections.settings')}>
          <ListGroup>
            <LanguageRow />
            {user && <MenuRow screen="NotificationSettings" />}
            {user && <MenuRow screen="BlockedUsers" />}
            <MenuRow screen="Privacy" />
            {user && !user.deletionRequestedAt && <DeletionRow user={user} />}
          </ListGroup>
        </Section>
        {user && (
          <Button
            variant="outline"
            icon={LogOut}
            label={t('account.signOut')}
            loading={signOut.isPending}
            onPress={signOut.mutate}
          />
        )}
      </DetailLayout>
      <Text variant="caption" tone="secondary" centered>
        {t('account.dataCredits')}
      </Text>
    </ScrollScreen>
  )
}
