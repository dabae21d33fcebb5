import { lazy } from 'react'

// Unlike the other tab roots this one is deferred, because it holds the first-aid texts.
export const LearnScreen = lazy(async () => ({
  default: (await import('./learn-screens')).LearnTabScreen,
}))
