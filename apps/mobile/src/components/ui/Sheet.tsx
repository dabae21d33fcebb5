import { useIsFocused } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { useEffect, useId, type JSX, type PropsWithChildren, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { registerSheet } from '@/store/overlay-store'
import { useColors } from '@/theme/theme'
import { MAX_COMPACT_FONT_SCALE, maxWidths, radii, spacing } from '@/theme/tokens'
import { FocusGroup } from '../form/FocusGroup'
import { IconButton } from './IconButton'
import { Row } from './Layout'
import { Text } from './Text'
import { ToastLayer } from './ToastLayer'
import { useSheetMotion } from './use-sheet-motion'

interface SheetProps extends PropsWithChildren {
  readonly visible: boolean
  readonly title: string
  readonly onClose: () => void
  /** iOS and web only: the sheet has left the screen. */
  readonly onDismiss?: () => void
  /** No padding, for list rows. */
  readonly flush?: boolean
  /** Keeps the full height, so that filtering its content does not resize it. */
  readonly tall?: boolean
  readonly footer?: ReactNode
}

function SheetPanel({ title, onClose, flush, tall, footer, children }: SheetProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const { slideStyle, dragHandlers } = useSheetMotion(onClose)
  const panelStyle = {
    flexGrow: tall ? 1 : 0,
    marginTop: insets.top + spacing.xxxl,
    paddingBottom: insets.bottom,
    backgroundColor: colors.card,
  }

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle, slideStyle]}>
      <View testID="sheet-header" style={styles.dragArea} {...dragHandlers}>
        <View style={[styles.handle, { backgroundColor: colors.hairline }]} />
        <Row justify="space-between" style={styles.header}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
      </View>
      <ScrollView
        // Lets a keyboard scroll content that has no control of its own.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !flush && styles.padded]}
      >
        <FocusGroup>{children}</FocusGroup>
      </ScrollView>
      {footer && <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View>}
    </Animated.View>
  )
}

/** A bottom sheet. Its children mount when it opens, so their state starts fresh each time. */
export function Sheet(props: SheetProps): JSX.Element {
  const { visible, title, onClose, onDismiss } = props
  const backgroundColor = useColors().scrim
  const insets = useSafeAreaInsets()
  const sheetId = useId()
  // A native modal would stay above a screen that a link, a push or an expired session opens.
  const isShown = useIsFocused() && visible

  useEffect(() => {
    if (!isShown) return
    // The sheet cannot measure a keyboard that is already open, and would be covered by it.
    if (Keyboard.isVisible()) Keyboard.dismiss()
    return registerSheet(sheetId)
  }, [isShown, sheetId])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isShown}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { backgroundColor }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
      <ToastLayer sheetId={sheetId} />
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: maxWidths.regular,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
  },
  // A browser would otherwise cancel the drag to select the title.
  dragArea: { userSelect: 'none' },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: spacing.sm, borderRadius: 2 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
})
