import type { Species } from '@pulang/shared/rules/pets'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Tone } from '@/theme/colors'
import { radii, spacing, TOUCH_TARGET } from '@/theme/tokens'
import { SPECIES_ICONS } from '../listings/pet-options'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable, type TouchableProps } from '../ui/Touchable'

interface SpeciesTileProps extends TouchableProps {
  readonly species: Species
  readonly iconTone: Tone
}

/** In a wrapping `Row`, the tiles share the width. */
export function SpeciesTile({ species, iconTone, style, ...props }: SpeciesTileProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <Touchable style={[styles.tile, style]} {...props}>
      <Icon source={SPECIES_ICONS[species]} tone={iconTone} size={24} />
      <Text variant="caption">{t(`pets.species.${species}`)}</Text>
    </Touchable>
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
    borderRadius: radii.control,
  },
})
