import type { JSX, PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import type { DraftPhoto } from '@/lib/draft-photo'
import { spacing } from '@/theme/tokens'
import { DraftPhotoImage } from '../photos/DraftPhotoImage'
import { Card } from '../ui/Card'
import { Column } from '../ui/Layout'

/** A photo, shown whole because its framing is scored, above its progress, error or result. */
export function CutenessCard({
  photo,
  children,
}: PropsWithChildren<{ readonly photo: DraftPhoto }>): JSX.Element {
  return (
    <Card flush>
      <DraftPhotoImage photo={photo} size="large" contentFit="contain" style={styles.photo} />
      <Column style={styles.content}>{children}</Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, maxHeight: 320 },
  content: { padding: spacing.lg },
})
