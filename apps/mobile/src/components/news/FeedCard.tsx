import type { Feed } from '@pulang/shared/contracts/news'
import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Rss from 'lucide-react-native/icons/rss'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useDeleteFeed, useRefreshFeed, useUpdateFeed } from '@/hooks/api/use-news'
import { formatTimeAgo, joinFacts } from '@/lib/format'
import { translateErrorCode } from '@/lib/request-error'
import { confirmDeletion } from '@/store/overlay-store'
import type { SheetAction } from '../ui/ActionSheet'
import { Badge } from '../ui/Badge'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { MenuButton } from '../ui/MenuButton'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'

interface FeedProps {
  readonly feed: Feed
}

function StatusBadge({ feed }: FeedProps): JSX.Element {
  const { t } = useTranslation()
  if (!feed.isEnabled) return <Badge icon={Pause} label={t('learn.manage.feeds.paused')} />
  if (feed.errorCode)
    return <Badge tone="danger" icon={CircleAlert} label={t('learn.manage.feeds.failing')} />
  return <Badge tone="success" icon={CircleCheck} label={t('learn.manage.feeds.working')} />
}

function useFeedActions({ id, isEnabled }: Feed): SheetAction[] {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const updateFeed = useUpdateFeed()
  const deleteFeed = useDeleteFeed()

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('learn.manage.feeds.deleteTitle'),
      t('learn.manage.feeds.deleteBody'),
    )
    if (isConfirmed) deleteFeed.mutate({ params: { id } })
  }

  return [
    {
      label: t('learn.manage.feeds.rename'),
      icon: Pencil,
      onPress: () => navigation.navigate('FeedEditor', { id }),
    },
    {
      label: t(isEnabled ? 'learn.manage.feeds.pause' : 'learn.manage.feeds.resume'),
      icon: isEnabled ? Pause : Play,
      onPress: () => updateFeed.mutate({ params: { id }, body: { isEnabled: !isEnabled } }),
    },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: handleDelete },
  ]
}

export function FeedCard({ feed }: FeedProps): JSX.Element {
  const { t } = useTranslation()
  const refreshFeed = useRefreshFeed()
  const actions = useFeedActions(feed)
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Rss} />
        <Column gap="none" fill>
          <Text variant="strong">{feed.sourceOrg}</Text>
          <Text variant="small" tone="secondary" numberOfLines={2} selectable>
            {feed.url}
          </Text>
        </Column>
        <MenuButton title={feed.sourceOrg} actions={actions} />
      </Row>
      <Row wrap>
        <StatusBadge feed={feed} />
        <Text variant="small" tone="secondary">
          {joinFacts([
            t('learn.manage.feeds.articleCount', { total: feed.articleCount }),
            t('learn.manage.feeds.checked', { time: formatTimeAgo(feed.checkedAt) }),
          ])}
        </Text>
      </Row>
      {feed.errorCode && <Notice tone="warning" message={translateErrorCode(feed.errorCode)} />}
      <Button
        variant="tonal"
        icon={RefreshCw}
        label={t('learn.manage.feeds.refresh')}
        loading={refreshFeed.isPending}
        onPress={() => refreshFeed.mutate({ params: { id: feed.id } })}
      />
    </Card>
  )
}
