import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from './EmptyState'

const GO_HOME_ACTION = StackActions.popTo('Tabs', {
  screen: 'Adopt',
  params: { screen: 'Home', pop: true },
})

export function NotFoundState(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      illustration="search"
      title={t('common.notFoundTitle')}
      message={t('common.notFoundBody')}
      action={{ label: t('common.goHome'), onPress: () => navigation.dispatch(GO_HOME_ACTION) }}
    />
  )
}
