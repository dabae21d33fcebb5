import { openSettings } from 'expo-linking'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import type { LocationProblem } from '@/services/device-location'
import { canOpenSettings } from '@/services/permissions'
import { Notice } from '../ui/Notice'

export function LocationProblemNotice({
  problem,
}: {
  readonly problem: LocationProblem
}): JSX.Element {
  const { t } = useTranslation()
  if (problem !== 'denied')
    return <Notice tone="warning" message={t(`common.location.${problem}`)} />

  const explanation = t('common.permission.location.body')
  if (!canOpenSettings) {
    return (
      <Notice tone="warning" message={`${explanation} ${t('common.permission.browserHint')}`} />
    )
  }
  const action = { label: t('common.permission.openSettings'), onPress: openSettings }
  return <Notice tone="warning" message={explanation} action={action} />
}
