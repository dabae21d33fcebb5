import Pencil from 'lucide-react-native/icons/pencil'
import Share2 from 'lucide-react-native/icons/share-2'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ShowcaseCuteness } from '@/components/showcases/ShowcaseCuteness'
import { ShowcaseOwnerActions } from '@/components/showcases/ShowcaseOwnerActions'
import { ShowcaseProfile } from '@/components/showcases/ShowcaseProfile'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { useShowcase } from '@/hooks/api/use-showcases'
import type { ScreenProps } from '@/lib/navigation'
import { shareLink } from '@/services/share-link'
import { useCurrentUser } from '@/store/session-store'

export function ShowcaseScreen({ route, navigation }: ScreenProps<'Showcase'>): JSX.Element {
  const { t } = useTranslation()
  const { id } = route.params
  const userId = useCurrentUser()?.id
  const query = useShowcase(id)
  const showcase = getVisibleData(query)
  const isOwner = showcase !== undefined && showcase.ownerId === userId

  const shareButton = showcase?.isPublic && !showcase.isHidden && (
    <IconButton
      icon={Share2}
      label={t('common.share')}
      onPress={() =>
        shareLink(t('showcase.shareMessage', { name: showcase.name }), showcase.shareUrl)
      }
    />
  )
  const editButton = isOwner && !showcase.isHidden && (
    <Button
      icon={Pencil}
      label={t('showcase.edit')}
      onPress={() => navigation.navigate('ShowcaseEditor', { id })}
    />
  )

  return (
    <ScrollScreen title={t('showcase.detailTitle')} actions={shareButton} footer={editButton}>
      <PendingWrites kind="showcase" recordId={id} />
      <QueryView query={query}>{(data) => <ShowcaseProfile showcase={data} />}</QueryView>
      {isOwner && (
        <>
          <ShowcaseCuteness petId={id} />
          <ShowcaseOwnerActions
            showcase={showcase}
            onDeleted={() => navigation.popTo('Showcases')}
          />
        </>
      )}
    </ScrollScreen>
  )
}
