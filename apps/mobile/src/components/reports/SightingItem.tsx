import type { Sighting } from '@pulang/shared/contracts/sightings'
import Navigation from 'lucide-react-native/icons/navigation'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDeleteSighting } from '@/hooks/api/use-sightings'
import { formatDateTime, formatTimeAgo } from '@/lib/format'
import { openDirections } from '@/services/place-links'
import { confirmDeletion } from '@/store/overlay-store'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { Card } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { IconButton } from '../ui/IconButton'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface SightingItemProps {
  readonly reportId: string
  readonly sighting: Sighting
  readonly isSelected: boolean
}

/** One entry of the timeline. */
export function SightingItem({ reportId, sighting, isSelected }: SightingItemProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const { placeLabel, seenAt, note, photo, witnessName, lat, lng } = sighting
  const removal = useDeleteSighting()

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('reports.sightings.removeTitle'),
      t('reports.sightings.removeBody'),
    )
    if (isConfirmed) removal.mutate({ params: { id: reportId, sightingId: sighting.id } })
  }

  return (
    <Row align="stretch">
      <View style={styles.rail}>
        <View style={[styles.line, { backgroundColor: colors.accent }]} />
        <View style={[styles.dot, { backgroundColor: colors.success }]} />
      </View>
      <Card style={[styles.card, { borderColor: isSelected ? colors.success : colors.card }]}>
        <Row align="flex-start">
          <Column gap="none" fill>
            <Text variant="label" tone="success">
              {formatTimeAgo(seenAt)}
            </Text>
            <Text variant="strong">{placeLabel}</Text>
          </Column>
          <IconButton
            icon={Trash}
            tone="secondary"
            label={t('common.removeItem', { name: placeLabel })}
            onPress={handleDelete}
            style={styles.remove}
          />
        </Row>
        {note !== '' && <Text selectable>{note}</Text>}
        {photo && (
          <PhotoImage
            photo={photo}
            size="large"
            contentFit="contain"
            label={t('reports.sightings.photoLabel')}
            style={styles.photo}
          />
        )}
        <Row wrap justify="space-between" style={styles.footer}>
          <Column gap="none" style={styles.witness}>
            <Text variant="small">{witnessName ?? t('reports.sightings.anonymous')}</Text>
            <Text variant="caption" tone="secondary">
              {formatDateTime(seenAt)}
            </Text>
          </Column>
          {lat !== null && lng !== null && (
            <Chip
              icon={Navigation}
              label={t('directory.directions')}
              onPress={() => openDirections({ name: placeLabel, lat, lng })}
            />
          )}
        </Row>
      </Card>
    </Row>
  )
}

const styles = StyleSheet.create({
  rail: { width: 12, alignItems: 'center' },
  // Reaches across the gap between list items, so that the entries share one line.
  line: { position: 'absolute', top: -spacing.sm, bottom: -spacing.sm, width: 2 },
  dot: { width: 12, height: 12, marginTop: 22, borderRadius: radii.round },
  card: { flex: 1, gap: spacing.sm, borderWidth: 2 },
  remove: { marginTop: -spacing.sm, marginRight: -spacing.md },
  footer: { rowGap: spacing.xs },
  witness: { flexShrink: 1 },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.control },
})
