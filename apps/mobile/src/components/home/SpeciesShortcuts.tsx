import { SPECIES, type Species } from '@pulang/shared/rules/pets'
import type { JSX } from 'react'
import type { Tone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { CARD_SHADOW } from '@/theme/tokens'
import { SpeciesTile } from '../pet-fields/SpeciesTile'
import { Row } from '../ui/Layout'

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
  const backgroundColor = useColors().card
  return (
    <Row wrap>
      {SPECIES.map((species) => (
        <SpeciesTile
          key={species}
          species={species}
          iconTone={SPECIES_TONES[species]}
          style={{ backgroundColor, boxShadow: CARD_SHADOW }}
          onPress={() => onSelect(species)}
        />
      ))}
    </Row>
  )
}
