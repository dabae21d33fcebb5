import type { JSX } from 'react'
import { ChatView } from '@/components/chat/ChatView'
import { useConversation } from '@/hooks/api/use-conversations'
import type { ScreenProps } from '@/lib/navigation'

export function ChatScreen({ route }: ScreenProps<'Chat'>): JSX.Element {
  return <ChatView query={useConversation(route.params.id)} />
}
