import { SPECIES, type Species } from '@pulang/shared/rules/pets'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { playHaptic } from '@/lib/haptics'
import { useColors } from '@/theme/theme'
import { Field } from '../form/Field'
import { Row } from '../ui/Layout'
import { SpeciesTile } from './SpeciesTile'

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
        {SPECIES.map((species) => (
          <SpeciesTile
            key={species}
            role="radio"
            aria-checked={species === value}
            species={species}
            iconTone={species === value ? 'action' : 'neutral'}
            style={[styles.tile, species === value ? selectedStyle : idleStyle]}
            onPress={() => selectSpecies(species)}
          />
        ))}
      </Row>
    </Field>
  )
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1 },
})
