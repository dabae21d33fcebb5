import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import { useEffect, type JSX } from 'react'
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native'
import { getToneTint, type Tone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Button, type ButtonProps } from './Button'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface NoticeProps {
  readonly message: string
  readonly tone?: Tone
  readonly icon?: LucideIcon
  readonly action?: ButtonProps
}

/** An inline message. The `danger` tone is announced by screen readers. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): JSX.Element {
  const backgroundColor = getToneTint(useColors(), tone)
  const isAlert = tone === 'danger'

  // iOS has no live regions.
  useEffect(() => {
    if (isAlert && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message)
  }, [isAlert, message])

  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.notice, action && styles.withAction, { backgroundColor }]}
    >
      <Icon source={icon ?? (isAlert ? CircleAlert : Info)} tone={tone} />
      <Column gap="none" fill>
        <Text
          variant="small"
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? 'assertive' : undefined}
        >
          {message}
        </Text>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  withAction: { paddingBottom: 0 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
})
