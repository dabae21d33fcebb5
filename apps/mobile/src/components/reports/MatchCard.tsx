import type { ReportMatch } from '@pulang/shared/contracts/reports'
import { StackActions, useNavigation } from '@react-navigation/native'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Clock from 'lucide-react-native/icons/clock'
import Cpu from 'lucide-react-native/icons/cpu'
import Images from 'lucide-react-native/icons/images'
import MapPin from 'lucide-react-native/icons/map-pin'
import Palette from 'lucide-react-native/icons/palette'
import PawPrint from 'lucide-react-native/icons/paw-print'
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { joinFacts } from '@/lib/format'
import { spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { Badge } from '../ui/Badge'
import { PressableCard } from '../ui/Card'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { ReportBadge } from './ReportBadge'

const REASON_ICONS = {
  microchip: Cpu,
  distance: MapPin,
  time: Clock,
  colours: Palette,
  gender: VenusAndMars,
  looks: Images,
}

export function MatchCard({ match }: { readonly match: ReportMatch }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, type } = match
  const screenName = type === 'listing' ? 'PetDetail' : 'ReportDetail'

  return (
    <PressableCard flush onPress={() => navigation.dispatch(StackActions.push(screenName, { id }))}>
      <PhotoImage photo={match.cover} style={styles.photo} />
      <Row wrap gap="xs" style={styles.photoBadges}>
        {type === 'listing' ? (
          <Badge tone="action" icon={PawPrint} label={t('reports.matches.listing')} />
        ) : (
          <ReportBadge kind={type} status="open" />
        )}
        {match.isStrong && (
          <Badge tone="success" icon={BadgeCheck} label={t('reports.matches.strong')} />
        )}
      </Row>
      <Column gap="sm" style={styles.details}>
        <Text variant="strong">{joinFacts([match.name, match.placeLabel])}</Text>
        <Row wrap gap="xs">
          {match.reasons.map(({ code, text }) => (
            <Badge
              key={code}
              icon={REASON_ICONS[code]}
              tone={code === 'microchip' ? 'success' : 'neutral'}
              label={text}
            />
          ))}
        </Row>
      </Column>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  photoBadges: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  details: { padding: spacing.md },
})
