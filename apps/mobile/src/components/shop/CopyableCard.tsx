import { setStringAsync } from 'expo-clipboard'
import type { LucideIcon } from 'lucide-react-native'
import Copy from 'lucide-react-native/icons/copy'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { showToast } from '@/store/overlay-store'
import { spacing } from '@/theme/tokens'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface CopyableCardProps {
  readonly icon: LucideIcon
  readonly title: string
  readonly text: string
  readonly copyLabel: string
}

export function CopyableCard({ icon, title, text, copyLabel }: CopyableCardProps): JSX.Element {
  const { t } = useTranslation()

  async function copyText(): Promise<void> {
    await setStringAsync(text)
    showToast(t('shop.order.copied'))
  }

  return (
    <Card>
      <Row>
        <Icon source={icon} tone="action" />
        <Text variant="label">{title}</Text>
        <IconButton
          icon={Copy}
          tone="secondary"
          label={copyLabel}
          onPress={copyText}
          style={styles.copyButton}
        />
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  copyButton: { marginLeft: 'auto', marginRight: -spacing.md, marginVertical: -spacing.md },
})
