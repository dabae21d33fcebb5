import { formatRinggit } from '@pulang/shared/rules/money'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useShopImpact } from '@/hooks/api/use-orders'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Illustration } from '../ui/Illustration'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

export function ImpactBanner(): JSX.Element {
  const { t } = useTranslation()
  const backgroundColor = useColors().accentTint
  const raisedSen = useShopImpact().data?.raisedSen ?? 0
  return (
    <Row style={[styles.banner, { backgroundColor }]}>
      <Column accessible gap="xs" fill>
        <Text variant={raisedSen > 0 ? 'headline' : 'title'}>
          {raisedSen > 0 ? formatRinggit(raisedSen) : t('shop.impact.firstTitle')}
        </Text>
        <Text variant="small">
          {t(raisedSen > 0 ? 'shop.impact.raised' : 'shop.impact.firstBody')}
        </Text>
      </Column>
      <Illustration name="pets" width={104} />
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, paddingRight: spacing.sm, borderRadius: radii.card },
})
