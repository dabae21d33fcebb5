import type { Showcase } from '@pulang/shared/contracts/showcases'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import Cake from 'lucide-react-native/icons/cake'
import Palette from 'lucide-react-native/icons/palette'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate, joinFacts } from '@/lib/format'
import { formatBreedAndAge } from '@/lib/showcase-facts'
import { Badge } from '../ui/Badge'
import { Column, Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'

export function ShowcaseProfile({ showcase }: { readonly showcase: Showcase }): JSX.Element {
  const { t } = useTranslation()
  const { name, gender, birthday, story } = showcase
  const colours = joinFacts(showcase.colours.map((colour) => t(`pets.colours.${colour}`)))
  const isBirthdayToday = birthday?.endsWith(format(new Date(), '-MM-dd'))
  return (
    <>
      <Column>
        <Column gap="xs">
          <Text variant="display" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text>{formatBreedAndAge(showcase)}</Text>
        </Column>
        <Row wrap>
          {birthday !== null && (
            <Badge
              icon={Cake}
              label={t('showcase.born', { date: formatDate(parseISO(birthday)) })}
            />
          )}
          {gender !== 'unknown' && <Badge icon={VenusAndMars} label={t(`pets.gender.${gender}`)} />}
          {colours !== '' && <Badge icon={Palette} label={colours} />}
        </Row>
      </Column>
      {isBirthdayToday && (
        <Notice tone="action" icon={PartyPopper} message={t('showcase.birthdayToday', { name })} />
      )}
      {story !== '' && (
        <Section title={t('showcase.storyTitle', { name })}>
          <Text selectable>{story}</Text>
        </Section>
      )}
    </>
  )
}
