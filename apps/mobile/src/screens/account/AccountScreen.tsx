import { hasRole } from '@pulang/shared/rules/roles'
import Ban from 'lucide-react-native/icons/ban'
import Bell from 'lucide-react-native/icons/bell'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Flag from 'lucide-react-native/icons/flag'
import Heart from 'lucide-react-native/icons/heart'
import IdCard from 'lucide-react-native/icons/id-card'
import LogOut from 'lucide-react-native/icons/log-out'
import MapPinned from 'lucide-react-native/icons/map-pinned'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Settings2 from 'lucide-react-native/icons/settings-2'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Star from 'lucide-react-native/icons/star'
import Sticker from 'lucide-react-native/icons/sticker'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { LanguageRow } from '@/components/account/LanguageRow'
import { DeletionRow } from '@/components/trust/DeletionRow'
import { Avatar } from '@/components/ui/Avatar'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { usePendingWrites } from '@/hooks/use-pending-writes'
import { useSignOut } from '@/hooks/use-sign-out'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

export function AccountScreen({ navigation: { navigate } }: ScreenProps<'Account'>): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const hasUnsentWrites = usePendingWrites().length > 0
  const signOut = useSignOut()

  return (
    <ScrollScreen isRoot title={t('common.tabs.account')}>
      {user ? (
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.displayName} size={56} />}
            title={user.displayName}
            subtitle={user.authId}
            truncatesSubtitle
            accessibilityHint={t('account.profile')}
            onPress={() => navigate('Profile')}
          />
        </ListGroup>
      ) : (
        <Card>
          <Text variant="title">{t('account.signIn.title')}</Text>
          <Text tone="secondary">{t('account.signIn.body')}</Text>
          <Button label={t('account.signIn.action')} onPress={() => navigate('SignIn')} />
        </Card>
      )}

      {user && (
        <Section title={t('account.sections.activity')}>
          <ListGroup>
            <ListRow
              icon={PawPrint}
              title={t('account.menu.myPets')}
              onPress={() => navigate('MyPets')}
            />
            <ListRow
              icon={Heart}
              title={t('account.menu.favourites')}
              onPress={() => navigate('Favourites')}
            />
            <ListRow
              icon={IdCard}
              title={t('chat.card.title')}
              onPress={() => navigate('AdopterCard')}
            />
            <ListRow
              icon={MapPinned}
              title={t('account.menu.myReports')}
              onPress={() => navigate('MyReports')}
            />
            <ListRow
              icon={Star}
              title={t('account.menu.showcases')}
              onPress={() => navigate('Showcases')}
            />
            {hasUnsentWrites && (
              <ListRow
                icon={CloudUpload}
                iconTone="warning"
                title={t('sync.unsent.title')}
                onPress={() => navigate('Unsent')}
              />
            )}
          </ListGroup>
        </Section>
      )}

      {hasRole(user, 'moderator') && (
        <Section title={t('account.sections.team')}>
          <ListGroup>
            <ListRow
              icon={Flag}
              iconTone="found"
              title={t('account.menu.moderation')}
              onPress={() => navigate('ModerationQueue')}
            />
            {hasRole(user, 'admin') && (
              <ListRow
                icon={Settings2}
                iconTone="found"
                title={t('account.menu.manage')}
                onPress={() => navigate('Manage')}
              />
            )}
          </ListGroup>
        </Section>
      )}

      <Section title={t('account.sections.features')}>
        <ListGroup>
          <ListRow
            icon={ShoppingBag}
            iconTone="warning"
            title={t('account.menu.shop')}
            onPress={() => navigate('Shop')}
          />
          <ListRow
            icon={Sticker}
            iconTone="warning"
            title={t('account.menu.stickers')}
            onPress={() => navigate('Stickers')}
          />
          <ListRow
            icon={Sparkles}
            iconTone="warning"
            title={t('account.menu.cuteness')}
            onPress={() => navigate('CutenessMeter')}
          />
        </ListGroup>
      </Section>

      <Section title={t('account.sections.settings')}>
        <ListGroup>
          <LanguageRow />
          {user && (
            <ListRow
              icon={Bell}
              iconTone="neutral"
              title={t('account.menu.notificationSettings')}
              onPress={() => navigate('NotificationSettings')}
            />
          )}
          {user && (
            <ListRow
              icon={Ban}
              iconTone="neutral"
              title={t('chat.blocks.title')}
              onPress={() => navigate('BlockedUsers')}
            />
          )}
          <ListRow
            icon={ShieldCheck}
            iconTone="neutral"
            title={t('account.menu.privacy')}
            onPress={() => navigate('Privacy')}
          />
          {user && <DeletionRow user={user} />}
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
      <Text variant="caption" tone="secondary" centered>
        {t('account.dataCredits')}
      </Text>
    </ScrollScreen>
  )
}
