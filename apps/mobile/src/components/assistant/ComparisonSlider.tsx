import type { Photo } from '@pulang/shared/contracts/photos'
import { Image } from 'expo-image'
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { useColors } from '@/theme/theme'
import { CARD_SHADOW, radii, spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'

export const PREVIEW_HEIGHT = 300
const HANDLE_SIZE = 44
const STEP_PERCENT = 25

interface ComparisonSliderProps {
  readonly beforeUri: string
  readonly after: Photo
}

export function ComparisonSlider({ beforeUri, after }: ComparisonSliderProps): JSX.Element {
  const { t } = useTranslation()
  const backgroundColor = useColors().card
  const [width, setWidth] = useState(0)
  const [beforePercent, setBeforePercent] = useState(50)

  function moveDivider(percent: number): void {
    setBeforePercent(Math.round(Math.min(100, Math.max(0, percent))))
  }

  // Returning true from a grant keeps Android's enclosing scroll view from taking the gesture.
  function followTouch({ nativeEvent }: GestureResponderEvent): boolean {
    moveDivider((100 * nativeEvent.locationX) / width)
    return true
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label={t('assistant.enhance.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={beforePercent}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveDivider(beforePercent + (actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={followTouch}
        onResponderMove={followTouch}
        style={styles.frame}
      >
        <PhotoImage
          photo={after}
          size="large"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.beforeWindow, { width: `${beforePercent}%` }]}>
          <Image
            source={beforeUri}
            accessibilityLabel=""
            contentFit="contain"
            style={{ width, height: PREVIEW_HEIGHT }}
          />
        </View>
        <View style={[styles.divider, { left: `${beforePercent}%`, backgroundColor }]}>
          <View style={[styles.handle, { backgroundColor }]}>
            <Icon source={ChevronsLeftRight} />
          </View>
        </View>
      </View>
      <View style={styles.beforeLabel}>
        <Chip label={t('assistant.enhance.before')} onPress={() => moveDivider(100)} />
      </View>
      <View style={styles.afterLabel}>
        <Chip label={t('assistant.enhance.after')} onPress={() => moveDivider(0)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    height: PREVIEW_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
    // Makes the frame the target of every touch, so that locationX is relative to it.
    pointerEvents: 'box-only',
  },
  beforeWindow: { height: PREVIEW_HEIGHT, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    width: 2,
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    boxShadow: CARD_SHADOW,
  },
  beforeLabel: { position: 'absolute', bottom: spacing.xs, left: spacing.sm },
  afterLabel: { position: 'absolute', bottom: spacing.xs, right: spacing.sm },
})
