import type { PublicListing } from '@pulang/shared/contracts/listings'
import { formatRinggit } from '@pulang/shared/rules/money'
import Cake from 'lucide-react-native/icons/cake'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Palette from 'lucide-react-native/icons/palette'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Syringe from 'lucide-react-native/icons/syringe'
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatAge, formatAnswer, joinFacts } from '@/lib/format'
import { Card } from '../ui/Card'
import { Fact } from '../ui/Fact'
import { Row } from '../ui/Layout'

export function PetFacts({ listing }: { readonly listing: PublicListing }): JSX.Element {
  const { t } = useTranslation()
  const { ageMonths, vaccinated, spayed, feeSen } = listing
  const colours = joinFacts(listing.colours.map((colour) => t(`pets.colours.${colour}`)))

  return (
    <Card>
      <Row wrap gap="md">
        <Fact
          icon={Cake}
          label={t('pets.fields.age')}
          value={ageMonths === null ? t('common.notSure') : formatAge(ageMonths)}
        />
        <Fact
          icon={VenusAndMars}
          label={t('pets.fields.gender')}
          value={t(`pets.gender.${listing.gender}`)}
        />
        <Fact
          icon={Syringe}
          tone={vaccinated ? 'success' : 'neutral'}
          label={t('pets.fields.vaccinated')}
          value={formatAnswer(vaccinated)}
        />
        <Fact
          icon={Stethoscope}
          tone={spayed ? 'success' : 'neutral'}
          label={t('pets.fields.spayed')}
          value={formatAnswer(spayed)}
        />
        <Fact
          icon={HandCoins}
          label={t('pets.fields.fee')}
          value={feeSen > 0 ? formatRinggit(feeSen) : t('listings.detail.noFee')}
        />
        {colours !== '' && <Fact icon={Palette} label={t('pets.fields.colours')} value={colours} />}
      </Row>
    </Card>
  )
}
