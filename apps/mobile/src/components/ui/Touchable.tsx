import type { JSX } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>
  readonly onPress: () => void
}

/** The base of every control: a button role by default, and visible pressed and disabled states. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): JSX.Element {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
})
