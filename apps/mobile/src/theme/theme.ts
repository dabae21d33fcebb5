import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native'
// Paper's Babel plugin cannot rewrite MD3LightTheme or MD3DarkTheme; either would bundle all of Paper.
import { DefaultTheme as paperTheme, useTheme, type MD3Theme } from 'react-native-paper'
import { darkColors, lightColors, type Colors } from './colors'

interface AppTheme extends MD3Theme {
  palette: Colors
  navigation: NavigationTheme
}

function buildTheme(palette: Colors, navigation: NavigationTheme): AppTheme {
  return {
    ...paperTheme,
    dark: navigation.dark,
    palette,
    colors: {
      ...paperTheme.colors,
      primary: palette.action,
      onPrimary: palette.card,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.tint,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondary,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      error: palette.danger,
    },
    navigation: {
      ...navigation,
      // Tab labels use the same typeface as the rest of the app.
      fonts: {
        ...navigation.fonts,
        regular: { fontFamily: 'System', fontWeight: '400' },
        medium: { fontFamily: 'System', fontWeight: '600' },
      },
      colors: {
        primary: palette.action,
        background: palette.page,
        card: palette.card,
        text: palette.text,
        border: palette.hairline,
        notification: palette.actionFill,
      },
    },
  }
}

export const lightTheme = buildTheme(lightColors, DefaultTheme)
export const darkTheme = buildTheme(darkColors, DarkTheme)

export function useColors(): Colors {
  return useTheme<AppTheme>().palette
}
