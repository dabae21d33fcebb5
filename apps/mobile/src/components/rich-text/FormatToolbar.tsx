import type { LucideIcon } from 'lucide-react-native'
import Bold from 'lucide-react-native/icons/bold'
import Heading from 'lucide-react-native/icons/heading'
import Image from 'lucide-react-native/icons/image'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import Link from 'lucide-react-native/icons/link'
import List from 'lucide-react-native/icons/list'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { MarkdownFormat } from '@/lib/markdown-formats'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { useScreenLayout } from '../ui/screen-layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const MIN_SINGLE_ROW_WIDTH = 520
const BUTTONS: { format: MarkdownFormat; icon: LucideIcon }[] = [
  { format: 'heading', icon: Heading },
  { format: 'bold', icon: Bold },
  { format: 'list', icon: List },
  { format: 'steps', icon: ListOrdered },
  { format: 'link', icon: Link },
  { format: 'image', icon: Image },
  { format: 'warning', icon: TriangleAlert },
  { format: 'tip', icon: Lightbulb },
]

export function FormatToolbar({
  onSelect,
}: {
  readonly onSelect: (format: MarkdownFormat) => void
}): JSX.Element {
  const { t } = useTranslation()
  const backgroundColor = useColors().tint
  const width = useScreenLayout().contentWidth >= MIN_SINGLE_ROW_WIDTH ? '12.5%' : '25%'
  return (
    <Row wrap gap="none" style={[styles.toolbar, { backgroundColor }]}>
      {BUTTONS.map(({ format, icon }) => (
        <Touchable key={format} onPress={() => onSelect(format)} style={[styles.button, { width }]}>
          <Icon source={icon} size={18} />
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {t(`learn.manage.formats.${format}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  toolbar: { borderRadius: radii.control },
  button: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
})
