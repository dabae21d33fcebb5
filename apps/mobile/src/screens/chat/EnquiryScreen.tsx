import type { JSX } from 'react'
import { ChatView } from '@/components/chat/ChatView'
import { useConversation, useEnquiry } from '@/hooks/api/use-conversations'
import type { ScreenProps } from '@/lib/navigation'

/** The user's chat about a listing or report. The first message creates its conversation. */
export function EnquiryScreen({ route }: ScreenProps<'Enquiry'>): JSX.Element {
  const { subjectType, id: subjectId } = route.params
  const enquiry = useEnquiry({ subjectType, subjectId })
  const conversation = useConversation(enquiry.data?.id ?? null)
  return <ChatView query={conversation.data ? conversation : enquiry} />
}
