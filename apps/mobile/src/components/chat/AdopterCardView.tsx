import type { AdopterCard } from '@pulang/shared/contracts/adopter-card'
import Award from 'lucide-react-native/icons/award'
import House from 'lucide-react-native/icons/house'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatAnswer, joinFacts } from '@/lib/format'
import { Fact } from '../ui/Fact'
import { Row } from '../ui/Layout'

export function AdopterCardView({ card }: { readonly card: AdopterCard }): JSX.Element {
  const { t } = useTranslation()
  const otherPets = joinFacts(card.otherPets.map((species) => t(`pets.species.${species}`)))
  return (
    <Row wrap gap="md">
      <Fact
        icon={House}
        tone="action"
        label={t('chat.card.home')}
        value={t(`chat.card.homes.${card.home}`)}
      />
      <Fact
        icon={PawPrint}
        tone="action"
        label={t('chat.card.otherPets')}
        value={otherPets || t('chat.card.noOtherPets')}
      />
      <Fact
        icon={Award}
        tone="action"
        label={t('chat.card.experience')}
        value={t(`chat.card.experiences.${card.experience}`)}
      />
      <Fact
        icon={Stethoscope}
        tone="action"
        label={t('chat.card.willNeuter')}
        value={formatAnswer(card.willNeuter)}
      />
    </Row>
  )
}
