import type { NativeStackScreenProps } from '@react-navigation/native-stack'

/** Each file in navigation/routes adds its screens' parameters by declaration merging. */
export interface ScreenParams {
  NotFound: undefined
}

export type ScreenName = keyof ScreenParams

// React Navigation requires an implicit index signature, which an interface lacks.
export type StackParamList = { [Name in ScreenName]: ScreenParams[Name] }

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParamList, Name>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends ScreenParams {}
  }
}
