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
  readonly maxTitleLineCount?: number
  /** A few words; they share a line with the amount. */
  readonly subtitle: string
  readonly amountSen: number
}

export function ThumbnailRow({
  photo,
  title,
  maxTitleLineCount,
  subtitle,
  amountSen,
  children,
}: ThumbnailRowProps): JSX.Element {
  return (
    <Row gap="md" align="flex-start">
      <PhotoImage photo={photo} style={styles.photo} />
      <Column gap="xs" fill>
        <Text variant="strong" numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        <Row wrap justify="space-between" style={styles.amountRow}>
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
          <Text variant="strong">{formatRinggit(amountSen)}</Text>
        </Row>
        {children}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.control },
  amountRow: { rowGap: 0 },
})
