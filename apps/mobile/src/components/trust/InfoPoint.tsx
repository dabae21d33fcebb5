import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import type { Tone } from '@/theme/colors'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface InfoPointProps {
  readonly icon: LucideIcon
  readonly tone: Tone
  readonly title: string
  readonly body: string
}

export function InfoPoint({ icon, tone, title, body }: InfoPointProps): JSX.Element {
  return (
    <Row accessible gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" fill>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="secondary">
          {body}
        </Text>
      </Column>
    </Row>
  )
}
