import { useNavigation } from '@react-navigation/native'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '../ui/Button'

export function NearestVetButton({ variant = 'tonal' }: Pick<ButtonProps, 'variant'>): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      variant={variant}
      icon={Stethoscope}
      label={t('directory.nearestVet.title')}
      onPress={() => navigation.navigate('NearestVet')}
    />
  )
}
