import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { maxWidths, spacing } from '@/theme/tokens'
import { Button, type ButtonProps } from './Button'
import { Illustration, type IllustrationName } from './Illustration'
import { Column } from './Layout'
import { Text } from './Text'

export interface EmptyStateProps {
  readonly illustration: IllustrationName
  readonly title: string
  readonly message: string
  readonly action?: ButtonProps
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): JSX.Element {
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <Illustration name={illustration} />
      <Text variant="subtitle" role="heading" aria-level={2} centered>
        {title}
      </Text>
      <Text tone="secondary" centered>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  )
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidths.narrow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
})
