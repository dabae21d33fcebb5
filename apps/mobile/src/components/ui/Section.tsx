import type { JSX, PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme/tokens'
import { Button, type ButtonProps } from './Button'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface SectionProps extends PropsWithChildren {
  readonly title: string
  readonly action?: ButtonProps
}

export function Section({ title, action, children }: SectionProps): JSX.Element {
  return (
    <Column gap={action ? 'xs' : 'md'} style={!action && styles.spaced}>
      <Row justify="space-between">
        <Text variant="subtitle" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button variant="text" {...action} />}
      </Row>
      <Column>{children}</Column>
    </Column>
  )
}

const styles = StyleSheet.create({
  // Matches the space that an action's touch target leaves above the title.
  spaced: { marginTop: spacing.sm },
})
