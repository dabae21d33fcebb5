import { buildRequestPath } from '@pulang/shared/contracts/endpoint'
import { stickersApi, type StickerPack } from '@pulang/shared/contracts/stickers'
import Download from 'lucide-react-native/icons/download'
import ExternalLink from 'lucide-react-native/icons/external-link'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessageCircleDashed from 'lucide-react-native/icons/message-circle-dashed'
import Send from 'lucide-react-native/icons/send'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/hooks/use-is-online'
import { getServerUrl } from '@/lib/server-url'
import { openLink } from '@/services/open-link'
import { spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'
import { Sheet } from '../ui/Sheet'

interface MessengerSheetProps {
  readonly pack: StickerPack
  readonly visible: boolean
  readonly onClose: () => void
}

/** No messenger reports whether it imported a pack, so the sheet stays open and claims nothing. */
export function MessengerSheet({ pack, ...sheetProps }: MessengerSheetProps): JSX.Element {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const archivePath = buildRequestPath(stickersApi.downloadWhatsAppPack, {
    params: { id: pack.id },
  })
  const linkedMessengers = [
    { messenger: 'Telegram', icon: Send, url: pack.telegramUrl },
    { messenger: 'Signal', icon: MessageCircleDashed, url: pack.signalUrl },
  ]
  return (
    <Sheet flush title={t('learn.stickers.add')} {...sheetProps}>
      <ListRow
        icon={MessageCircle}
        iconTone="success"
        title="WhatsApp"
        subtitle={isOnline ? t('learn.stickers.whatsAppHint') : t('common.offline')}
        trailing={<Icon source={Download} tone="secondary" />}
        disabled={!isOnline}
        onPress={() => openLink(`${getServerUrl()}${archivePath}`)}
      />
      {linkedMessengers.map(
        ({ messenger, icon, url }) =>
          url !== null && (
            <ListRow
              key={messenger}
              icon={icon}
              iconTone="found"
              title={messenger}
              subtitle={t('learn.stickers.linkHint', { messenger })}
              trailing={<Icon source={ExternalLink} tone="secondary" />}
              disabled={!isOnline}
              onPress={() => openLink(url)}
            />
          ),
      )}
      <View style={styles.steps}>
        <Notice message={t('learn.stickers.whatsAppSteps')} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
