import type { Enquiry } from '@pulang/shared/contracts/conversations'
import { CHAT_LIMITS } from '@pulang/shared/rules/chat'
import { countCodePoints } from '@pulang/shared/rules/text'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native'
import { formatFirstMessage } from '@/lib/chat/format'
import { playHaptic } from '@/lib/haptics'
import { sendMessage } from '@/services/realtime/message-outbox'
import { buildChatKey, saveChatDraft, useChatDraftStore, useOutboxStore } from '@/store/chat-store'
import { useColors } from '@/theme/theme'
import { MAX_FONT_SCALE, radii, spacing, TOUCH_TARGET, typography } from '@/theme/tokens'
import { AUTO_HEIGHT_STYLE, useInputStyle } from '../form/use-input-style'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { SavedReplyPicker } from './SavedReplyPicker'
import { SendPhotoButton } from './SendPhotoButton'

const SEND_BUTTON_SIZE = 44
// Safari reports the confirming key with `isComposing` unset, but every browser gives this code.
const INPUT_METHOD_KEY_CODE = 229

function getInitialText(chat: Enquiry): string {
  const chatKey = buildChatKey(chat)
  const hasWritten =
    chat.id !== null ||
    useOutboxStore.getState().messages.some((message) => message.chatKey === chatKey)
  return (
    useChatDraftStore.getState().texts[chatKey] ??
    (hasWritten ? '' : formatFirstMessage(chat.subject))
  )
}

/** In a browser Enter sends, unless it confirms an input method's candidate, as for Chinese. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, keyCode } = nativeEvent as Partial<KeyboardEvent>
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && keyCode !== INPUT_METHOD_KEY_CODE
}

export function Composer({ chat }: { readonly chat: Enquiry }): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const [text, setText] = useState(() => getInitialText(chat))
  const [isFocused, setIsFocused] = useState(false)
  const limit = CHAT_LIMITS.maxMessageLength
  const length = countCodePoints(text.trim())
  const error = length > limit ? t('common.validation.tooLong', { limit }) : undefined
  const canSend = length > 0 && !error
  // Beside two tools, a small phone has too little width for typed text.
  const showsPhotoButton = chat.id !== null && !(chat.isOwner && length > 0)
  const inputStyle = useInputStyle(error, isFocused)

  function changeText(newText: string): void {
    setText(newText)
    saveChatDraft(buildChatKey(chat), newText)
  }

  function sendText(): void {
    playHaptic('medium')
    sendMessage(chat, { text: text.trim() })
    changeText('')
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return
    event.preventDefault()
    if (canSend) sendText()
  }

  return (
    <>
      {error && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
      <Row gap="none" align="flex-end" style={chat.id !== null && styles.withTools}>
        {showsPhotoButton && <SendPhotoButton chat={chat} />}
        {chat.isOwner && (
          <SavedReplyPicker
            chat={chat}
            onSelect={(reply) => changeText(`${text.trimEnd()} ${reply}`.trim())}
          />
        )}
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={changeText}
          onKeyPress={handleKeyPress}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyle, styles.input, AUTO_HEIGHT_STYLE, { color: colors.text }]}
        />
        <Touchable
          aria-label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={sendText}
          style={styles.sendTarget}
        >
          <View style={[styles.sendDisc, { backgroundColor: colors.actionFill }]}>
            <Icon source={SendHorizontal} tone="onAction" />
          </View>
        </Touchable>
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  // Aligns the first icon, rather than its touch target, with the gutter.
  withTools: { marginLeft: -spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 144,
    paddingHorizontal: spacing.lg,
    borderRadius: TOUCH_TARGET / 2,
    ...typography.body,
  },
  sendTarget: { marginLeft: spacing.sm, padding: (TOUCH_TARGET - SEND_BUTTON_SIZE) / 2 },
  sendDisc: {
    width: SEND_BUTTON_SIZE,
    height: SEND_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
})
