import { StackActions, useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Draft, QueuedWrite } from '@/lib/queued-write'
import { translateErrorCode } from '@/lib/request-error'
import { discardWrite, overwriteWithWrite, retryWrite } from '@/services/queue/draft-queue'
import { useSendingStore } from '@/store/draft-store'
import { requestConfirmation } from '@/store/overlay-store'
import { radii, spacing } from '@/theme/tokens'
import { DraftPhotoImage } from '../photos/DraftPhotoImage'
import { Badge } from '../ui/Badge'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Card } from '../ui/Card'
import { IconButton } from '../ui/IconButton'
import { Column, Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'

const STATUS_BADGES = {
  waiting: { icon: Clock, tone: 'warning' },
  sending: { icon: CloudUpload, tone: 'found' },
  refused: { icon: CircleAlert, tone: 'danger' },
} as const

export function PendingWriteCard({ write }: { readonly write: QueuedWrite }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const activity = useSendingStore(({ writeId }) => (writeId === write.id ? 'sending' : 'waiting'))
  const { title, draft, refusal } = write
  const status = refusal ? 'refused' : activity

  function openEditor({ route, recordId }: Draft): void {
    navigation.dispatch(StackActions.push(route.name, { ...route.params, pendingId: recordId }))
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('sync.discardBody', { title }),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) await discardWrite(write)
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="md">
        <DraftPhotoImage photo={write.photos?.[0] ?? write.cover} style={styles.photo} />
        <Column gap="xs" fill>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" tone="secondary">
            {write.subtitle ?? t(`sync.kinds.${write.kind}`)}
          </Text>
          <Badge label={t(`sync.status.${status}`)} {...STATUS_BADGES[status]} />
        </Column>
        <Column gap="none" style={styles.actions}>
          {draft && (
            <IconButton
              icon={Pencil}
              tone="secondary"
              label={t('sync.editItem', { title })}
              onPress={() => openEditor(draft)}
            />
          )}
          <IconButton
            icon={Trash}
            tone="secondary"
            label={t('sync.discardItem', { title })}
            onPress={() => void confirmDiscard()}
          />
        </Column>
      </Row>
      {refusal === 'VERSION_CONFLICT' && (
        <>
          <Notice tone="danger" message={t('sync.conflict.body')} />
          <ButtonRow>
            <Button
              variant="outline"
              label={t('sync.conflict.keepTheirs')}
              onPress={() => void confirmDiscard()}
            />
            <Button
              label={t('sync.conflict.keepMine')}
              onPress={() => void overwriteWithWrite(write.id)}
            />
          </ButtonRow>
        </>
      )}
      {refusal && refusal !== 'VERSION_CONFLICT' && (
        <Notice
          tone="danger"
          message={translateErrorCode(refusal)}
          action={{ label: t('common.retry'), onPress: () => void retryWrite(write.id) }}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  photo: { width: 72, height: 72, borderRadius: radii.control },
  actions: { margin: -spacing.sm },
})
