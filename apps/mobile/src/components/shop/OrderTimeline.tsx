import type { Order } from '@pulang/shared/contracts/orders'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatDateTime } from '@/lib/format'
import { useColors } from '@/theme/theme'
import { spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

const MILESTONES = ['createdAt', 'paidAt', 'shippedAt'] as const

/** The milestones that an order has reached, and those that it can still reach. */
export function OrderTimeline({ order }: { readonly order: Order }): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const hasEnded = order.status === 'failed' || order.status === 'cancelled'
  const milestones = MILESTONES.filter((milestone) => order[milestone] || !hasEnded)
  return (
    <View>
      {milestones.map((milestone, index) => {
        const timestamp = order[milestone]
        const nextMilestone = milestones[index + 1]
        const isNextReached = nextMilestone && order[nextMilestone]
        const backgroundColor = isNextReached ? colors.success : colors.hairline
        return (
          <Row key={milestone} accessible gap="md" align="stretch">
            <Column gap="none" align="center">
              <Icon
                source={timestamp ? CircleCheck : CircleDashed}
                tone={timestamp ? 'success' : 'secondary'}
              />
              {nextMilestone && <View style={[styles.connector, { backgroundColor }]} />}
            </Column>
            <Row
              wrap
              fill
              justify="space-between"
              style={[styles.labels, nextMilestone && styles.spaced]}
            >
              <Text variant="label" tone={timestamp ? 'neutral' : 'secondary'}>
                {t(`shop.timeline.${milestone}`)}
              </Text>
              <Text variant="small" tone="secondary">
                {timestamp ? formatDateTime(timestamp) : t('shop.timeline.notYet')}
              </Text>
            </Row>
          </Row>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2 },
  labels: { rowGap: 0 },
  spaced: { paddingBottom: spacing.lg },
})
