import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from '../ui/Icon'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

export function BenefitList({ benefits }: { readonly benefits: readonly string[] }): JSX.Element {
  return (
    <Column style={styles.list}>
      {benefits.map((benefit) => (
        <Row key={benefit} gap="md">
          <Icon source={CircleCheck} tone="success" />
          <Text>{benefit}</Text>
        </Row>
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%' },
})
