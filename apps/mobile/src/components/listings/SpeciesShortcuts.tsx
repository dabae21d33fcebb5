import { SPECIES, type Species } from '@pulang/shared/rules/pets'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Tone } from '@/theme/colors'
import { spacing } from '@/theme/tokens'
import { IconTile } from '../ui/IconTile'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { SPECIES_ICONS } from './pet-options'

const SPECIES_TONES: Record<Species, Tone> = {
  cat: 'action',
  dog: 'warning',
  rabbit: 'found',
  bird: 'success',
  other: 'neutral',
}

export function SpeciesShortcuts({
  onSelect,
}: {
  readonly onSelect: (species: Species) => void
}): JSX.Element {
  const { t } = useTranslation()
  return (
    <Row gap="none" align="flex-start">
      {SPECIES.map((species) => (
        <Touchable key={species} onPress={() => onSelect(species)} style={styles.shortcut}>
          <IconTile icon={SPECIES_ICONS[species]} tone={SPECIES_TONES[species]} size={48} />
          <Text variant="caption" maxFontSizeMultiplier={1.3} centered>
            {t(`pets.species.${species}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
})
