import type { PublicUser } from '@pulang/shared/contracts/account'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Avatar } from '@/components/ui/Avatar'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Layout'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useBlockedUsers, useUnblockUser } from '@/hooks/api/use-blocks'

function BlockedUserCard({ user }: { readonly user: PublicUser }): JSX.Element {
  const { t } = useTranslation()
  const unblockUser = useUnblockUser()
  return (
    <Card>
      <Row wrap justify="flex-end">
        <Row gap="md" style={styles.person}>
          <Avatar name={user.displayName} />
          <Text variant="strong">{user.displayName}</Text>
        </Row>
        <Button
          variant="text"
          label={t('chat.blocks.unblock')}
          aria-label={t('chat.blocks.unblockName', { name: user.displayName })}
          loading={unblockUser.isPending}
          onPress={() => unblockUser.mutate({ params: { userId: user.id } })}
        />
      </Row>
    </Card>
  )
}

export function BlockedUsersScreen(): JSX.Element {
  const { t } = useTranslation()
  const query = useBlockedUsers()
  return (
    <Screen title={t('chat.blocks.title')}>
      <QueryList
        query={query}
        empty={{
          illustration: 'shield',
          title: t('chat.blocks.emptyTitle'),
          message: t('chat.blocks.emptyBody'),
        }}
        // The key keeps a recycled cell from showing another user's pending request.
        renderItem={(user) => <BlockedUserCard key={user.id} user={user} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  // A name that does not fit beside the button moves the button to the next line.
  person: { flexGrow: 1, flexShrink: 1 },
})
