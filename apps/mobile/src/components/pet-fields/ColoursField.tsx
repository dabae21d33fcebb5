import { COLOURS, MAX_COLOUR_COUNT, type Colour } from '@pulang/shared/rules/pets'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { MultiChoiceField } from '../form/ChoiceField'
import { buildOptions } from '../ui/option'

interface ColoursFieldProps {
  readonly values: readonly Colour[]
  readonly onChange: (colours: Colour[]) => void
}

export function ColoursField(props: ColoursFieldProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <MultiChoiceField
      label={t('pets.fields.colours')}
      hint={t('listingEditor.coloursHint', { limit: MAX_COLOUR_COUNT })}
      options={buildOptions(COLOURS, (colour) => t(`pets.colours.${colour}`))}
      maxCount={MAX_COLOUR_COUNT}
      {...props}
    />
  )
}
