import type { PublicReport } from '@pulang/shared/contracts/reports'
import Clock from 'lucide-react-native/icons/clock'
import Cpu from 'lucide-react-native/icons/cpu'
import Footprints from 'lucide-react-native/icons/footprints'
import House from 'lucide-react-native/icons/house'
import Palette from 'lucide-react-native/icons/palette'
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDateTime, formatLocality, joinFacts } from '@/lib/format'
import { SPECIES_ICONS } from '../listings/pet-options'
import { PinMap } from '../map/PinMap'
import { Card } from '../ui/Card'
import { Fact } from '../ui/Fact'
import { Row } from '../ui/Layout'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'
import { toReportPin } from './ReportMap'

const MAP_RADIUS_KM = 2

interface ReportProfileProps {
  /** Only the author's copy has a microchip number. */
  readonly report: PublicReport & { microchip?: string | null }
  readonly isAuthor: boolean
}

function ReportFacts({ report }: Pick<ReportProfileProps, 'report'>): JSX.Element {
  const { t } = useTranslation()
  const { species, custody, microchip } = report
  const colours = joinFacts(report.colours.map((colour) => t(`pets.colours.${colour}`)))
  return (
    <Card>
      <Row wrap gap="md">
        <Fact
          icon={SPECIES_ICONS[species]}
          label={t('pets.fields.species')}
          value={t(`pets.species.${species}`)}
        />
        <Fact
          icon={VenusAndMars}
          label={t('pets.fields.gender')}
          value={t(`pets.gender.${report.gender}`)}
        />
        {colours !== '' && <Fact icon={Palette} label={t('pets.fields.colours')} value={colours} />}
        <Fact
          isWide
          icon={Clock}
          label={t(`reports.detail.time.${report.kind}`)}
          value={formatDateTime(report.lastSeenAt)}
        />
        {custody && (
          <Fact
            isWide
            icon={custody === 'roaming' ? Footprints : House}
            tone={custody === 'roaming' ? 'warning' : 'success'}
            label={t('reports.detail.custody')}
            value={t(`reports.custody.${custody}`)}
          />
        )}
        {microchip && (
          <Fact isWide icon={Cpu} label={t('reports.detail.microchip')} value={microchip} />
        )}
      </Row>
    </Card>
  )
}

/** The facts, description and map of a report. */
export function ReportProfile({ report, isAuthor }: ReportProfileProps): JSX.Element {
  const { t } = useTranslation()
  const { placeLabel, city } = report
  return (
    <>
      <ReportFacts report={report} />
      {report.description !== '' && <Text selectable>{report.description}</Text>}
      <Section title={t(`reports.detail.place.${report.kind}`)}>
        <Text>{joinFacts([placeLabel !== city && placeLabel, formatLocality(report)])}</Text>
        <PinMap center={report} radiusKm={MAP_RADIUS_KM} pins={[toReportPin(report)]} />
        <Text variant="small" tone="secondary">
          {t(isAuthor ? 'reports.editor.pinHint' : 'reports.detail.approximate')}
        </Text>
      </Section>
    </>
  )
}
