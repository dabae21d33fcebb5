import { CHAT_LIMITS } from '@pulang/shared/rules/chat'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { PressableCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useSavedReplies } from '@/hooks/api/use-saved-replies'
import type { ScreenProps } from '@/lib/navigation'

function ReplyTemplate({ text }: { readonly text: string }): JSX.Element {
  // Splitting on a capturing group puts the placeholders at the odd indexes.
  const parts = text.split(/(\{(?:name|pet)\})/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} variant="strong" tone="action">
        {part}
      </Text>
    ),
  )
  return <Text numberOfLines={4}>{parts}</Text>
}

export function SavedRepliesScreen({ navigation }: ScreenProps<'SavedReplies'>): JSX.Element {
  const { t } = useTranslation()
  const query = useSavedReplies()
  const isFull = (query.data?.length ?? 0) >= CHAT_LIMITS.maxSavedReplyCount
  const footer = isFull ? (
    <Notice message={t('errors.SAVED_REPLY_LIMIT_REACHED')} />
  ) : (
    <Button
      icon={Plus}
      label={t('chat.savedReplies.add')}
      onPress={() => navigation.navigate('SavedReplyEditor')}
    />
  )

  return (
    <Screen title={t('chat.savedReplies.title')} footer={footer}>
      <QueryList
        query={query}
        empty={{
          illustration: 'inbox',
          title: t('chat.savedReplies.emptyTitle'),
          message: t('chat.savedReplies.emptyBody'),
        }}
        renderItem={({ id, text }) => (
          <PressableCard onPress={() => navigation.navigate('SavedReplyEditor', { id })}>
            <Row gap="md" justify="space-between">
              <ReplyTemplate text={text} />
              <Icon source={Pencil} tone="secondary" />
            </Row>
          </PressableCard>
        )}
      />
    </Screen>
  )
}
