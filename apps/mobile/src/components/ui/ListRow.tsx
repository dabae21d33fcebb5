import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { JSX, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Tone } from '@/theme/colors'
import { spacing } from '@/theme/tokens'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Column } from './Layout'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  readonly title: string
  readonly subtitle?: string
  /** For an address, which cannot wrap between words. */
  readonly truncatesSubtitle?: boolean
  readonly icon?: LucideIcon
  readonly iconTone?: Tone
  /** Replaces the icon, for example with a photo. */
  readonly leading?: ReactNode
  /** Defaults to a chevron; pass null for none. */
  readonly trailing?: ReactNode
}

export function ListRow({
  title,
  subtitle,
  truncatesSubtitle,
  icon,
  iconTone,
  leading,
  trailing = <Icon source={ChevronRight} tone="secondary" />,
  style,
  ...props
}: ListRowProps): JSX.Element {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <Column gap="none" fill>
        <Text>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="secondary" numberOfLines={truncatesSubtitle ? 1 : undefined}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
})
