import type { AuditEntry } from '@pulang/shared/contracts/moderation'
import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import BadgeX from 'lucide-react-native/icons/badge-x'
import Ban from 'lucide-react-native/icons/ban'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Flag from 'lucide-react-native/icons/flag'
import FlagOff from 'lucide-react-native/icons/flag-off'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Users from 'lucide-react-native/icons/users'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDateTime, joinFacts } from '@/lib/format'
import type { Tone } from '@/theme/colors'
import { PressableCard } from '../ui/Card'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

const ACTION_STYLES: Record<AuditEntry['action'], { icon: LucideIcon; tone: Tone }> = {
  auto_hide: { icon: EyeOff, tone: 'warning' },
  hide: { icon: EyeOff, tone: 'danger' },
  uphold: { icon: Flag, tone: 'danger' },
  restore: { icon: RotateCcw, tone: 'success' },
  dismiss: { icon: FlagOff, tone: 'neutral' },
  suspend: { icon: Ban, tone: 'danger' },
  lift_suspension: { icon: RotateCcw, tone: 'success' },
  verify: { icon: BadgeCheck, tone: 'success' },
  unverify: { icon: BadgeX, tone: 'neutral' },
  change_role: { icon: Users, tone: 'found' },
}

export function AuditEntryCard({ entry }: { readonly entry: AuditEntry }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { action, actor, user, caseId, targetType, targetName, reason, role } = entry

  function openSubject(): void {
    if (caseId) navigation.navigate('ModerationCase', { id: caseId })
    else navigation.navigate('AccountStanding', { id: user.id })
  }

  return (
    <PressableCard onPress={openSubject}>
      <Row gap="md" align="flex-start">
        <IconTile {...ACTION_STYLES[action]} />
        <Column gap="xs" fill>
          <Text variant="strong">{t(`trust.audit.actions.${action}`)}</Text>
          <Text variant="small">
            {joinFacts([
              targetName || (targetType && t(`trust.targets.${targetType}`)),
              user.displayName,
              reason && t(`trust.reasons.${reason}`),
              role && t(`manage.roles.names.${role}`),
            ])}
          </Text>
          <Text variant="caption" tone="secondary">
            {joinFacts([
              formatDateTime(entry.createdAt),
              actor && t('trust.audit.actor', { name: actor.displayName }),
            ])}
          </Text>
        </Column>
      </Row>
    </PressableCard>
  )
}
