import ChevronDown from 'lucide-react-native/icons/chevron-down'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOwnPets } from '@/hooks/use-pet-gallery'
import { OptionSheet } from '../form/OptionSheet'
import { Chip } from '../ui/Chip'
import { Row } from '../ui/Layout'

interface PetFilterChipProps {
  readonly petId: string | undefined
  readonly onChange: (petId: string | undefined) => void
}

export function PetFilterChip({ petId, onChange }: PetFilterChipProps): JSX.Element | null {
  const { t } = useTranslation()
  const pets = useOwnPets()
  const [isOpen, setIsOpen] = useState(false)
  if (pets.length === 0) return null
  const petOptions = pets.map(({ id, name }) => ({
    value: id,
    label: name || t('listings.unnamed'),
  }))
  const title = t('assistant.cuteness.choosePet')
  return (
    <Row>
      <Chip
        icon={PawPrint}
        trailingIcon={ChevronDown}
        label={petOptions.find(({ value }) => value === petId)?.label ?? title}
        selected={petId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={[{ value: undefined, label: t('assistant.cuteness.allPets') }, ...petOptions]}
        value={petId}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Row>
  )
}
