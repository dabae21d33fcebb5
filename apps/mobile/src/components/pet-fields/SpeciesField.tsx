import { SPECIES, type Species } from '@pulang/shared/rules/pets'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { playHaptic } from '@/lib/haptics'
import { useColors } from '@/theme/theme'
import { radii, spacing, TOUCH_TARGET } from '@/theme/tokens'
import { Field } from '../form/Field'
import { SPECIES_ICONS } from '../listings/pet-options'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface SpeciesFieldProps {
  readonly value: Species | null
  readonly error: string | undefined
  readonly onChange: (species: Species) => void
}

export function SpeciesField({ value, error, onChange }: SpeciesFieldProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const label = t('pets.fields.species')
  const selectedStyle = { backgroundColor: colors.actionTint, borderColor: colors.action }
  const idleStyle = { backgroundColor: colors.card, borderColor: colors.hairline }

  function selectSpecies(species: Species): void {
    playHaptic('light')
    onChange(species)
  }

  return (
    <Field label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {SPECIES.map((species) => {
          const isSelected = species === value
          const tone = isSelected ? 'action' : 'neutral'
          return (
            <Touchable
              key={species}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectSpecies(species)}
              style={[styles.tile, isSelected ? selectedStyle : idleStyle]}
            >
              <Icon source={SPECIES_ICONS[species]} tone={tone} size={24} />
              <Text variant="caption" tone={tone}>
                {t(`pets.species.${species}`)}
              </Text>
            </Touchable>
          )
        })}
      </Row>
    </Field>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
})
