import type { CaseCard } from '@pulang/shared/contracts/moderation'
import { countReasons } from '@pulang/shared/rules/moderation'
import { useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatTimeAgo, joinFacts } from '@/lib/format'
import { radii } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { Badge } from '../ui/Badge'
import { PressableCard } from '../ui/Card'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { REASON_ICONS } from './reason-icons'

const COVER_SIZE = 64

export function QueueCard({ item }: { readonly item: CaseCard }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const targetLabel = t(`trust.targets.${item.targetType}`)
  return (
    <PressableCard onPress={() => navigation.navigate('ModerationCase', { id: item.id })}>
      <Row gap="md">
        {item.targetType === 'conversation' ? (
          <IconTile icon={MessageCircle} tone="found" size={COVER_SIZE} />
        ) : (
          <PhotoImage photo={item.cover} style={styles.cover} />
        )}
        <Column gap="none" fill>
          <Text variant="subtitle" numberOfLines={1}>
            {item.name || targetLabel}
          </Text>
          <Text variant="small">{item.user.displayName}</Text>
          <Text variant="caption" tone="secondary">
            {joinFacts([item.name && targetLabel, formatTimeAgo(item.updatedAt)])}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        {item.isHidden && <Badge tone="danger" icon={EyeOff} label={t('trust.case.hidden')} />}
        {countReasons(item.reasons).map(({ reason, count }) => (
          <Badge
            key={reason}
            tone={item.status === 'dismissed' ? 'neutral' : 'warning'}
            icon={REASON_ICONS[reason]}
            label={joinFacts([t(`trust.reasons.${reason}`), count > 1 && String(count)])}
          />
        ))}
      </Row>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.control },
})
