import { useNavigation } from '@react-navigation/native'
import House from 'lucide-react-native/icons/house'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useJustAdopted } from '@/hooks/api/use-listings'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { Carousel } from '../ui/Carousel'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

export function JustAdoptedStrip(): JSX.Element | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const backgroundColor = useColors().successTint
  const { data: listings = [] } = useJustAdopted()
  if (listings.length === 0) return null
  return (
    <Carousel gap="sm">
      <Row gap="xs">
        <Icon source={House} tone="success" size={16} />
        <Text variant="label" tone="success" role="heading" aria-level={2}>
          {t('listings.browse.justAdopted')}
        </Text>
      </Row>
      {listings.map(({ id, name, cover }) => (
        <Touchable key={id} onPress={() => navigation.navigate('PetDetail', { id })}>
          <Row style={[styles.pet, { backgroundColor }]}>
            <PhotoImage photo={cover} style={styles.photo} />
            <Text variant="label">{name}</Text>
          </Row>
        </Touchable>
      ))}
    </Carousel>
  )
}

const styles = StyleSheet.create({
  pet: { padding: spacing.xs, paddingRight: spacing.md, borderRadius: radii.round },
  photo: { width: 40, height: 40, borderRadius: radii.round },
})
