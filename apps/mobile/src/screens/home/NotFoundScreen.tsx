import type { JSX } from 'react'
import { NotFoundState } from '@/components/ui/NotFoundState'
import { ScrollScreen } from '@/components/ui/Screen'

export function NotFoundScreen(): JSX.Element {
  return (
    <ScrollScreen title="Pulang">
      <NotFoundState />
    </ScrollScreen>
  )
}
