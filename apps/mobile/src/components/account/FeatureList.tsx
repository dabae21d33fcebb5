import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Illustration } from '../ui/Illustration'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

const FEATURES = [
  { name: 'shop', screen: 'Shop', illustration: 'cart' },
  { name: 'stickers', screen: 'Stickers', illustration: 'inbox' },
  { name: 'cuteness', screen: 'CutenessMeter', illustration: 'camera' },
] as const

export function FeatureList(): JSX.Element {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <ListGroup>
      {FEATURES.map(({ name, screen, illustration }) => (
        <ListRow
          key={name}
          leading={<Illustration name={illustration} width={72} />}
          title={t(`account.menu.${name}`)}
          subtitle={t(`account.featureHints.${name}`)}
          onPress={() => navigate(screen)}
        />
      ))}
    </ListGroup>
  )
}
