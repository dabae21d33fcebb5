import type { Role } from '@pulang/shared/rules/roles'
import { lazy, type ComponentType } from 'react'
import type { ScreenName, ScreenProps } from '@/lib/navigation'

export interface RouteDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>
  /** The deep-link path, which is also the web address. */
  path: string
  /** A signed-out visitor sees a sign-in prompt instead of the screen. */
  requiredRole?: Role
}

export type RouteDefinitions = { [Name in ScreenName]?: RouteDefinition<Name> }

/** Defers a screen's code until it is opened; on the web it is a separate download. */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => ({ default: await loadScreen() }))
}
