import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOwnListingCounts } from '@/hooks/api/use-own-listings'
import { Button, type ButtonProps } from '../ui/Button'

/** Returns to My Pets, showing the drafts if there are any to publish. */
export function MyPetsButton({ variant }: Pick<ButtonProps, 'variant'>): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const status = useOwnListingCounts().data?.draft ? 'draft' : undefined
  return (
    <Button
      variant={variant}
      label={t('imports.openMyPets')}
      onPress={() => navigation.dispatch(StackActions.popTo('MyPets', { status }))}
    />
  )
}
