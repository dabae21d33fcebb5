import { useNavigation } from '@react-navigation/native'
import type { ScreenParams } from '@/lib/navigation'

/** Opens Browse in the Adopt tab, from any screen. */
export function useOpenBrowse(): (params?: ScreenParams['Browse']) => void {
  const navigation = useNavigation()
  return (params) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Adopt', params: { screen: 'Browse', params, initial: false } },
      { pop: true },
    )
}
