import type { Sticker, StickerPack } from '@pulang/shared/contracts/stickers'
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Column, Row } from '../ui/Layout'
import { useColumnCount } from '../ui/screen-layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { MessengerSheet } from './MessengerSheet'
import { StickerImage } from './StickerImage'
import { StickerSheet } from './StickerSheet'

const MIN_STICKER_WIDTH = 112
const MIN_COLUMN_COUNT = 4

export function StickerPackCard({ pack }: { readonly pack: StickerPack }): JSX.Element {
  const { t } = useTranslation()
  const backgroundColor = useColors().tint
  const width = `${100 / useColumnCount(MIN_STICKER_WIDTH, MIN_COLUMN_COUNT)}%` as const
  const [isMessengerSheetOpen, setIsMessengerSheetOpen] = useState(false)
  const [selectedSticker, setSelectedSticker] = useState<Sticker>()
  return (
    <Card role="group" aria-label={pack.title}>
      <Column gap="none">
        <Text variant="title" role="heading" aria-level={2}>
          {pack.title}
        </Text>
        <Text variant="small" tone="secondary">
          {t('learn.stickers.count', { total: pack.stickers.length })}
        </Text>
      </Column>
      <Row wrap gap="none" justify="center" style={[styles.grid, { backgroundColor }]}>
        {pack.stickers.map((sticker) => (
          <Touchable
            key={sticker.path}
            aria-label={sticker.caption}
            onPress={() => setSelectedSticker(sticker)}
            style={[styles.cell, { width }]}
          >
            <StickerImage sticker={sticker} />
          </Touchable>
        ))}
      </Row>
      <Button
        icon={MessageCirclePlus}
        label={t('learn.stickers.add')}
        onPress={() => setIsMessengerSheetOpen(true)}
      />
      <MessengerSheet
        pack={pack}
        visible={isMessengerSheetOpen}
        onClose={() => setIsMessengerSheetOpen(false)}
      />
      {selectedSticker && (
        <StickerSheet sticker={selectedSticker} onClose={() => setSelectedSticker(undefined)} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { padding: spacing.xs, borderRadius: radii.control },
  cell: { padding: 2 },
})
