import Search from 'lucide-react-native/icons/search'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import { useColors } from '@/theme/theme'
import { maxWidths, radii, spacing } from '@/theme/tokens'
import { useInputStyle } from '../form/use-input-style'
import { Icon } from '../ui/Icon'
import { Illustration } from '../ui/Illustration'
import { Column, Row } from '../ui/Layout'
import { useScreenLayout } from '../ui/screen-layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { SpeciesShortcuts } from './SpeciesShortcuts'

function SearchControls(): JSX.Element {
  const { t } = useTranslation()
  const openBrowse = useOpenBrowse()
  const inputStyle = useInputStyle(undefined)
  return (
    <Column>
      <Touchable onPress={() => openBrowse({ focus: 'search' })} style={inputStyle}>
        <Row>
          <Icon source={Search} tone="secondary" />
          <Text tone="secondary">{t('listings.home.search')}</Text>
        </Row>
      </Touchable>
      <SpeciesShortcuts onSelect={(species) => openBrowse({ species })} />
    </Column>
  )
}

/** A banner on a wide window. On a phone it has no frame, which keeps the pets on the first screen. */
export function HomeSearch(): JSX.Element {
  const { t } = useTranslation()
  const backgroundColor = useColors().accentTint
  const { contentWidth } = useScreenLayout()
  if (contentWidth < maxWidths.regular) {
    return (
      <Column gap="sm">
        <Row justify="space-between">
          <Text variant="title">{t('listings.home.headline')}</Text>
          <Illustration name="welcome" width={80} />
        </Row>
        <SearchControls />
      </Column>
    )
  }
  return (
    <Row gap="xxl" justify="space-between" style={[styles.banner, { backgroundColor }]}>
      <Column gap="lg" fill style={styles.bannerText}>
        <Text variant="display">{t('listings.home.headline')}</Text>
        <SearchControls />
      </Column>
      <Illustration name="welcome" width={260} />
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl, borderRadius: radii.pill },
  bannerText: { maxWidth: 560 },
})
