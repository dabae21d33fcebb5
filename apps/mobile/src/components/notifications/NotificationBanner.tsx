import { useLinkTo } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsPathOpen } from '@/hooks/use-is-path-open'
import { queryClient } from '@/services/query-client'
import { dismissBanner, type Banner } from '@/store/overlay-store'
import { useColors } from '@/theme/theme'
import { maxWidths, spacing, springs } from '@/theme/tokens'
import { Card } from '../ui/Card'
import { IconButton } from '../ui/IconButton'
import { BrandMark } from '../ui/Illustration'
import { Column } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const BANNER_DURATION_MS = 6000
const ENTRY_OFFSET = -120

export function NotificationBanner({ banner }: { readonly banner: Banner }): JSX.Element | null {
  const { t } = useTranslation()
  const borderColor = useColors().hairline
  const top = useSafeAreaInsets().top + spacing.sm
  const openPath = useLinkTo()
  const offset = useSharedValue(ENTRY_OFFSET)
  useEffect(() => offset.set(withSpring(0, springs.sheet)), [offset])
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${banner.title}. ${banner.body}`)
    const timer = setTimeout(dismissBanner, BANNER_DURATION_MS)
    return () => clearTimeout(timer)
  }, [banner])

  // The banner would cover the header of its own subject, so that screen is refreshed instead.
  const isSubjectOpen = useIsPathOpen(banner.path)
  useEffect(() => {
    if (!isSubjectOpen) return
    dismissBanner()
    void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false })
  }, [isSubjectOpen])

  function openNotification(): void {
    dismissBanner()
    openPath(banner.path)
  }

  if (isSubjectOpen) return null
  return (
    <Animated.View style={[styles.position, { top }, slideStyle]}>
      <Card flush role="status" style={[styles.card, { borderColor }]}>
        <Touchable style={styles.content} onPress={openNotification}>
          <BrandMark size={36} />
          <Column gap="none" fill>
            <Text variant="label" numberOfLines={2}>
              {banner.title}
            </Text>
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {banner.body}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon={X}
          tone="secondary"
          label={t('notifications.dismiss')}
          onPress={dismissBanner}
        />
      </Card>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidths.narrow,
    paddingHorizontal: spacing.sm,
  },
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
})
