import type { Showcase } from '@pulang/shared/contracts/showcases'
import { useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Globe from 'lucide-react-native/icons/globe'
import Lock from 'lucide-react-native/icons/lock'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatBreedAndAge } from '@/lib/showcase-facts'
import { spacing } from '@/theme/tokens'
import { LIST_PHOTO_HEIGHT } from '../listings/PetCard'
import { PhotoImage } from '../photos/PhotoImage'
import { Badge } from '../ui/Badge'
import { PressableCard } from '../ui/Card'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface ShowcaseCardProps {
  readonly showcase: Showcase
}

function VisibilityBadge({ showcase }: ShowcaseCardProps): JSX.Element {
  const { t } = useTranslation()
  if (showcase.isHidden) return <Badge tone="danger" icon={EyeOff} label={t('showcase.hidden')} />
  if (showcase.isPublic) return <Badge tone="success" icon={Globe} label={t('showcase.public')} />
  return <Badge icon={Lock} label={t('showcase.private')} />
}

export function ShowcaseCard({ showcase }: ShowcaseCardProps): JSX.Element {
  const navigation = useNavigation()
  return (
    <PressableCard flush onPress={() => navigation.navigate('Showcase', { id: showcase.id })}>
      <PhotoImage photo={showcase.isHidden ? null : showcase.photos[0]} style={styles.photo} />
      <Column gap="xs" style={styles.details}>
        <Row wrap justify="space-between">
          <Text variant="title">{showcase.name}</Text>
          <VisibilityBadge showcase={showcase} />
        </Row>
        <Text variant="small" tone="secondary">
          {formatBreedAndAge(showcase)}
        </Text>
      </Column>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  photo: { height: LIST_PHOTO_HEIGHT },
  details: { padding: spacing.lg },
})
