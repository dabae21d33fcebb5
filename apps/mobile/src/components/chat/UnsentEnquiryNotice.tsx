import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useUnsentMessage } from '@/store/chat-store'
import { Notice } from '../ui/Notice'

export function UnsentEnquiryNotice(): JSX.Element | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const enquiry = useUnsentMessage((message) => message.isEnquiry)
  if (!enquiry) return null
  const params = { subjectType: enquiry.subjectType, id: enquiry.subjectId }
  return (
    <Notice
      tone="warning"
      message={t('chat.inbox.unsentEnquiry')}
      action={{
        label: t('chat.inbox.openEnquiry'),
        onPress: () => navigation.navigate('Enquiry', params),
      }}
    />
  )
}
