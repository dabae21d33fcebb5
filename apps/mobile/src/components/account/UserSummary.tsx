import type { PublicUser } from '@pulang/shared/contracts/account'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '../ui/Avatar'
import { Badge } from '../ui/Badge'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface UserSummaryProps {
  readonly user: Omit<PublicUser, 'id'>
  readonly isLarge?: boolean
}

/** A rescuer or shelter is labelled self-declared until a moderator verifies it. */
export function UserSummary({ user, isLarge }: UserSummaryProps): JSX.Element {
  const { t } = useTranslation()
  const type = t(`account.listerTypes.${user.listerType}`)
  const isSelfDeclared = user.listerType !== 'individual' && !user.isVerified
  return (
    <Row gap="md">
      <Avatar name={user.displayName} size={isLarge ? 56 : undefined} />
      <Column gap="none" fill>
        <Text variant={isLarge ? 'title' : 'strong'}>{user.displayName}</Text>
        <Row wrap>
          <Text variant="small" tone="secondary">
            {isSelfDeclared ? t('account.selfDeclared', { type }) : type}
          </Text>
          {user.isVerified && (
            <Badge tone="success" icon={BadgeCheck} label={t('account.verified')} />
          )}
        </Row>
      </Column>
    </Row>
  )
}
