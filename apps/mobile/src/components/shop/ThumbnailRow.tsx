import type { PhotoReference } from '@pulang/shared/contracts/photos'
import { formatRinggit } from '@pulang/shared/rules/money'
import type { JSX, PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import { radii } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface ThumbnailRowProps extends PropsWithChildren {
  readonly photo: PhotoReference | undefined
  readonly title: string
  readonly subtitle: string
  readonly amountSen: number
}

export function ThumbnailRow({
  photo,
  title,
  subtitle,
  amountSen,
  children,
}: ThumbnailRowProps): JSX.Element {
  return (
    <Row gap="md" align="flex-start">
      <PhotoImage photo={photo} style={styles.photo} />
      <Column gap="xs" fill>
        <Row align="flex-start" justify="space-between">
          <Text variant="strong">{title}</Text>
          <Text variant="strong" maxFontSizeMultiplier={1.3} style={styles.amount}>
            {formatRinggit(amountSen)}
          </Text>
        </Row>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
        {children}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.control },
  amount: { flexShrink: 0 },
})
