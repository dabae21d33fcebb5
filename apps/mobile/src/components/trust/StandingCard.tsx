import type { AccountStanding } from '@pulang/shared/contracts/moderation'
import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { PressableCard } from '../ui/Card'
import { StandingSummary } from './StandingSummary'

export function StandingCard({ account }: { readonly account: AccountStanding }): JSX.Element {
  const navigation = useNavigation()
  return (
    <PressableCard onPress={() => navigation.navigate('AccountStanding', { id: account.id })}>
      <StandingSummary account={account} />
    </PressableCard>
  )
}
