import { buildRequestPath } from '@pulang/shared/contracts/endpoint'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { Image } from 'expo-image'
import ImageIcon from 'lucide-react-native/icons/image'
import Printer from 'lucide-react-native/icons/printer'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDownload } from '@/hooks/api/use-download'
import { useIsOnline } from '@/hooks/use-is-online'
import { getServerUrl } from '@/lib/server-url'
import { useLocale } from '@/store/preferences-store'
import { useColors } from '@/theme/theme'
import { CARD_SHADOW, radii } from '@/theme/tokens'
import { ChoiceField } from '../form/ChoiceField'
import { LANGUAGE_OPTIONS } from '../form/common-options'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Notice } from '../ui/Notice'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

const FORMATS = [
  { extension: 'jpg', endpoint: reportsApi.downloadCard, icon: ImageIcon, variant: 'filled' },
  { extension: 'pdf', endpoint: reportsApi.downloadPoster, icon: Printer, variant: 'outline' },
] as const

interface PosterSheetProps {
  readonly reportId: string
  readonly visible: boolean
  readonly onClose: () => void
}

export function PosterSheet({ reportId, ...sheetProps }: PosterSheetProps): JSX.Element {
  const { t } = useTranslation()
  const backgroundColor = useColors().skeleton
  const isOnline = useIsOnline()
  const download = useDownload()
  const [locale, setLocale] = useState(useLocale())
  const input = { params: { id: reportId }, query: { locale } }

  const buttons = FORMATS.map(({ extension, endpoint, ...buttonProps }) => (
    <Button
      key={extension}
      label={t(`reports.poster.${extension}`)}
      disabled={!isOnline}
      loading={download.isPending && download.variables.mimeType === endpoint.download}
      onPress={() =>
        download.mutate({
          path: buildRequestPath(endpoint, input),
          fileName: `pulang-poster-${locale}.${extension}`,
          mimeType: endpoint.download,
        })
      }
      {...buttonProps}
    />
  ))

  return (
    <Sheet
      title={t('reports.poster.title')}
      footer={<ButtonRow>{buttons}</ButtonRow>}
      {...sheetProps}
    >
      <ChoiceField
        label={t('reports.poster.language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={setLocale}
      />
      {isOnline ? (
        <Image
          source={`${getServerUrl()}${buildRequestPath(reportsApi.downloadCard, input)}`}
          cachePolicy="none"
          accessibilityLabel={t('reports.poster.preview')}
          style={[styles.preview, { backgroundColor }]}
        />
      ) : (
        <Notice tone="warning" message={t('common.offlineBody')} />
      )}
      <Text variant="small" tone="secondary" centered>
        {t('reports.poster.hint')}
      </Text>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    width: 240,
    height: 320,
    borderRadius: radii.badge,
    boxShadow: CARD_SHADOW,
  },
})
