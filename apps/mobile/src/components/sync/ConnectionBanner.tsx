import { useNavigation, useRoute } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useIsOnline } from '@/hooks/use-is-online'
import { useWriteCount } from '@/hooks/use-pending-writes'
import { useColors } from '@/theme/theme'
import { spacing, TOUCH_TARGET } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { useScreenLayout } from '../ui/screen-layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Says that the device is offline, and leads to unsent work that is waiting or was refused. */
export function ConnectionBanner(): JSX.Element | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const route = useRoute()
  const backgroundColor = useColors().tint
  const { gutter } = useScreenLayout()
  const isOnline = useIsOnline()
  const waitingCount = useWriteCount(() => !isOnline)
  const refusedCount = useWriteCount(({ refusal }) => refusal !== null)
  const hasLink = route.name !== 'Unsent' && waitingCount + refusedCount > 0
  if (isOnline && !hasLink) return null

  return (
    <Row
      role="status"
      justify={hasLink && !isOnline ? 'space-between' : 'center'}
      style={[styles.banner, { backgroundColor, paddingHorizontal: gutter }]}
    >
      {!isOnline && (
        <Row style={styles.status}>
          <Icon source={CloudOff} size={16} />
          <Text variant="small">{t('common.offline')}</Text>
        </Row>
      )}
      {hasLink && (
        <Touchable onPress={() => navigation.navigate('Unsent')} style={styles.link}>
          {refusedCount > 0 && <Icon source={CircleAlert} tone="action" size={16} />}
          <Text variant="label" tone="action">
            {refusedCount > 0
              ? t('sync.banner.refused', { count: refusedCount })
              : t('sync.banner.waiting', { total: waitingCount })}
          </Text>
          <Icon source={ChevronRight} tone="action" size={16} />
        </Touchable>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  status: { flexShrink: 1, paddingVertical: spacing.xs },
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
  },
})
