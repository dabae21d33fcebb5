import Search from 'lucide-react-native/icons/search'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import { useInputStyle } from '../form/use-input-style'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Illustration } from '../ui/Illustration'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { SpeciesShortcuts } from './SpeciesShortcuts'

export function HomeSearchCard(): JSX.Element {
  const { t } = useTranslation()
  const openBrowse = useOpenBrowse()
  const inputStyle = useInputStyle(undefined)
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="title">{t('listings.home.headline')}</Text>
        <Illustration name="welcome" width={96} />
      </Row>
      <Touchable onPress={() => openBrowse({ focus: 'search' })} style={inputStyle}>
        <Row>
          <Icon source={Search} tone="secondary" />
          <Text tone="secondary" numberOfLines={1}>
            {t('listings.browse.search')}
          </Text>
        </Row>
      </Touchable>
      <SpeciesShortcuts onSelect={(species) => openBrowse({ species })} />
    </Card>
  )
}
