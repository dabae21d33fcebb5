import type { AdopterCard } from '@pulang/shared/contracts/adopter-card'
import Award from 'lucide-react-native/icons/award'
import House from 'lucide-react-native/icons/house'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { joinFacts } from '@/lib/format'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

export function AdopterCardView({ card }: { readonly card: AdopterCard }): JSX.Element {
  const { t } = useTranslation()
  const otherPets = joinFacts(card.otherPets.map((species) => t(`pets.species.${species}`)))
  const neuterAnswer = card.willNeuter ? t('common.yes') : t('common.no')
  const facts = [
    { icon: House, label: t('chat.card.home'), value: t(`chat.card.homes.${card.home}`) },
    {
      icon: PawPrint,
      label: t('chat.card.otherPets'),
      value: otherPets || t('chat.card.noOtherPets'),
    },
    {
      icon: Award,
      label: t('chat.card.experience'),
      value: t(`chat.card.experiences.${card.experience}`),
    },
    {
      icon: Stethoscope,
      label: t('chat.card.willNeuter'),
      value: card.willNeuter === null ? t('common.notSure') : neuterAnswer,
    },
  ]
  return (
    <Row wrap gap="md" align="flex-start">
      {facts.map(({ icon, label, value }) => (
        <Row key={label} align="flex-start" style={styles.fact}>
          <IconTile icon={icon} size={36} />
          <Column gap="none" fill>
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </Column>
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexBasis: '45%', minWidth: 140 },
})
