import { useEffect } from 'react'
import type { GestureResponderEvent, GestureResponderHandlers, ViewStyle } from 'react-native'
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated'
import { springs } from '@/theme/tokens'

const ENTRY_OFFSET = 320
const MIN_CLOSING_DISTANCE = 80

interface SheetMotion {
  slideStyle: AnimatedStyle<ViewStyle>
  dragHandlers: GestureResponderHandlers
}

/** Slides a sheet in when it mounts, and calls `onClose` when it is dragged down. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET)
  const dragStartY = useSharedValue(0)
  useEffect(() => offset.set(withSpring(0, springs.sheet)), [offset])
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - dragStartY.get())
  }

  const dragHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }) => dragStartY.set(nativeEvent.pageY),
    onResponderMove: (event) => offset.set(getDragDistance(event)),
    onResponderTerminate: () => offset.set(0),
    onResponderRelease: (event) => {
      // Also after onClose, which may ask a question and leave the sheet open.
      offset.set(withSpring(0, springs.sheet))
      if (getDragDistance(event) >= MIN_CLOSING_DISTANCE) onClose()
    },
  }
  return { slideStyle, dragHandlers }
}
