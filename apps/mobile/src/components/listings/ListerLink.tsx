import type { PublicListing } from '@pulang/shared/contracts/listings'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { UserSummary } from '../account/UserSummary'
import { PressableCard } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

export function ListerLink({ lister }: Pick<PublicListing, 'lister'>): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <PressableCard onPress={() => navigation.navigate('Lister', { id: lister.id })}>
      <UserSummary user={lister} />
      <Row justify="space-between">
        <Text variant="label" tone="action">
          {t('listings.lister.seePets')}
        </Text>
        <Icon source={ChevronRight} tone="action" />
      </Row>
    </PressableCard>
  )
}
