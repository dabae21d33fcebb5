import { useNavigation } from '@react-navigation/native'
import Eye from 'lucide-react-native/icons/eye'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'

export function AddSightingButton({ reportId }: { readonly reportId: string }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      variant="tonal"
      icon={Eye}
      label={t('reports.sightings.report')}
      onPress={() => navigation.navigate('SightingEditor', { id: reportId })}
    />
  )
}
