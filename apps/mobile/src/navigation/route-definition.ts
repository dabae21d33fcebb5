import type { Role } from '@pulang/shared/rules/roles'
import type { ComponentType } from 'react'
import type { ScreenName, ScreenProps } from '@/lib/navigation'

export interface RouteDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>> & { preload?: () => Promise<void> }
  /** The deep-link path, which is also the web address. */
  path: string
  /** A signed-out visitor sees a sign-in prompt instead of the screen. */
  requiredRole?: Role
}

export type RouteDefinitions = { [Name in ScreenName]?: RouteDefinition<Name> }
