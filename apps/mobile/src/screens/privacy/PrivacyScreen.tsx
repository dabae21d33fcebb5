import { PUBLIC_PAGE_PATHS } from '@pulang/shared/rules/privacy'
import { openBrowserAsync } from 'expo-web-browser'
import FileText from 'lucide-react-native/icons/file-text'
import Flag from 'lucide-react-native/icons/flag'
import Handshake from 'lucide-react-native/icons/handshake'
import Mail from 'lucide-react-native/icons/mail'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { DataExportRow } from '@/components/trust/DataExportRow'
import { DeletionRow } from '@/components/trust/DeletionRow'
import { InfoPoint } from '@/components/trust/InfoPoint'
import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { useCapabilities } from '@/hooks/api/use-platform'
import { getServerUrl } from '@/lib/server-url'
import { openLink } from '@/services/open-link'
import { showErrorToast } from '@/store/overlay-store'
import { useLocale } from '@/store/preferences-store'
import { useCurrentUser } from '@/store/session-store'

const SAFETY_TIPS = [
  { name: 'meet', icon: Handshake, tone: 'success' },
  { name: 'location', icon: MapPinOff, tone: 'found' },
  { name: 'report', icon: Flag, tone: 'warning' },
] as const

export function PrivacyScreen(): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const locale = useLocale()
  const contactEmail = useCapabilities().data?.contactEmail

  function openPage(path: string): void {
    openBrowserAsync(`${getServerUrl()}${path}?locale=${locale}`).catch(showErrorToast)
  }

  return (
    <ScrollScreen title={t('account.menu.privacy')}>
      <Card>
        <Column gap="lg">
          {SAFETY_TIPS.map(({ name, ...appearance }) => (
            <InfoPoint
              key={name}
              title={t(`trust.safety.${name}.title`)}
              body={t(`trust.safety.${name}.body`)}
              {...appearance}
            />
          ))}
        </Column>
      </Card>
      {user && (
        <Section title={t('trust.privacy.data')}>
          <ListGroup>
            <DataExportRow />
            <DeletionRow user={user} />
          </ListGroup>
        </Section>
      )}
      <Section title={t('trust.privacy.about')}>
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            iconTone="neutral"
            title={t('trust.privacy.notice')}
            onPress={() => openPage(PUBLIC_PAGE_PATHS.privacy)}
          />
          <ListRow
            icon={FileText}
            iconTone="neutral"
            title={t('trust.privacy.terms')}
            onPress={() => openPage(PUBLIC_PAGE_PATHS.terms)}
          />
          {contactEmail !== undefined && (
            <ListRow
              icon={Mail}
              iconTone="neutral"
              title={t('trust.privacy.contact')}
              subtitle={contactEmail}
              onPress={() => openLink(`mailto:${contactEmail}`)}
            />
          )}
        </ListGroup>
      </Section>
    </ScrollScreen>
  )
}
