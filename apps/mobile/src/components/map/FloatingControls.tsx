import List from 'lucide-react-native/icons/list'
import MapIcon from 'lucide-react-native/icons/map'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/theme'
import { CARD_SHADOW, radii, spacing, TOUCH_TARGET } from '@/theme/tokens'
import { Button, type ButtonProps } from '../ui/Button'
import { Row } from '../ui/Layout'

// Leaves the map's logo and attribution uncovered.
const MAP_BOTTOM_OFFSET = spacing.xxl

/** The height at the bottom of a map that the controls cover. */
export const FLOATING_CONTROLS_INSET = MAP_BOTTOM_OFFSET + TOUCH_TARGET + spacing.sm

interface FloatingControlsProps {
  readonly isMapAvailable: boolean
  readonly showsMap: boolean
  readonly onToggleMap: () => void
  readonly action?: ButtonProps
}

/** The switch between map and list, and the screen's main action, floating above either view. */
export function FloatingControls({
  isMapAvailable,
  showsMap,
  onToggleMap,
  action,
}: FloatingControlsProps): JSX.Element {
  const { t } = useTranslation()
  const backgroundColor = useColors().card
  return (
    <Row
      justify="center"
      style={[styles.controls, { bottom: showsMap ? MAP_BOTTOM_OFFSET : spacing.md }]}
    >
      {isMapAvailable && (
        <Button
          variant={action ? 'outline' : 'filled'}
          icon={showsMap ? List : MapIcon}
          label={t(showsMap ? 'common.list' : 'common.map')}
          onPress={onToggleMap}
          style={[styles.button, action && { backgroundColor }]}
        />
      )}
      {action && <Button {...action} style={styles.button} />}
    </Row>
  )
}

/** A list footer that lets the last item scroll clear of the controls. */
export function FloatingControlsSpacer(): JSX.Element {
  return <View style={styles.spacer} />
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexWrap: 'wrap',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: radii.round, boxShadow: CARD_SHADOW },
  spacer: { height: TOUCH_TARGET + spacing.sm },
})
