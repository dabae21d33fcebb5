import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { JSX } from 'react'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import type { ScreenParams } from '@/lib/navigation'
import { Button } from '../ui/Button'

type OpenChatButtonProps = Readonly<ScreenParams['Enquiry'] & { label: string }>

export function OpenChatButton({ label, ...params }: OpenChatButtonProps): JSX.Element {
  const navigation = useNavigation()
  const requireSignIn = useRequireSignIn()
  return (
    <Button
      icon={MessageCircle}
      label={label}
      onPress={() => requireSignIn(() => navigation.navigate('Enquiry', params))}
    />
  )
}
