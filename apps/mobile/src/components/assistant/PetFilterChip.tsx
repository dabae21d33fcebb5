import PawPrint from 'lucide-react-native/icons/paw-print'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOwnPets } from '@/hooks/use-pet-gallery'
import { SelectChip } from '../form/SelectChip'
import { Row } from '../ui/Layout'

interface PetFilterChipProps {
  readonly petId: string | undefined
  readonly onChange: (petId: string | undefined) => void
}

export function PetFilterChip({ petId, onChange }: PetFilterChipProps): JSX.Element | null {
  const { t } = useTranslation()
  const pets = useOwnPets()
  if (pets.length === 0) return null
  const petOptions = pets.map(({ id, name }) => ({
    value: id,
    label: name || t('listings.unnamed'),
  }))
  const title = t('assistant.cuteness.choosePet')
  return (
    <Row>
      <SelectChip
        title={title}
        placeholder={title}
        icon={PawPrint}
        options={[{ value: undefined, label: t('assistant.cuteness.allPets') }, ...petOptions]}
        value={petId}
        onChange={onChange}
      />
    </Row>
  )
}
