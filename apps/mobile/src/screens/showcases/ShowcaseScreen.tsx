import Pencil from 'lucide-react-native/icons/pencil'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PhotoCarousel } from '@/components/photos/PhotoCarousel'
import { ShowcaseCuteness } from '@/components/showcases/ShowcaseCuteness'
import { ShowcaseOwnerActions } from '@/components/showcases/ShowcaseOwnerActions'
import { ShowcaseProfile } from '@/components/showcases/ShowcaseProfile'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { FlagButton } from '@/components/trust/FlagButton'
import { Button } from '@/components/ui/Button'
import { DetailLayout, DetailLayoutSkeleton } from '@/components/ui/DetailLayout'
import { Notice } from '@/components/ui/Notice'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { ShareButton } from '@/components/ui/ShareButton'
import { useShowcase } from '@/hooks/api/use-showcases'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

export function ShowcaseScreen({ route, navigation }: ScreenProps<'Showcase'>): JSX.Element {
  const { t } = useTranslation()
  const { id } = route.params
  const userId = useCurrentUser()?.id
  const query = useShowcase(id)
  const showcase = getVisibleData(query)
  const isOwner = showcase !== undefined && showcase.ownerId === userId

  const shareButton = showcase?.isPublic && !showcase.isHidden && (
    <ShareButton
      message={t('showcase.shareMessage', { name: showcase.name })}
      url={showcase.shareUrl}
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
    <ScrollScreen
      width="wide"
      title={t('showcase.detailTitle')}
      actions={shareButton}
      footer={editButton}
    >
      {showcase?.isHidden && <Notice tone="warning" message={t('errors.ITEM_HIDDEN')} />}
      <PendingWrites kind="showcase" recordId={id} />
      <QueryView query={query} skeleton={<DetailLayoutSkeleton />}>
        {(data) => (
          <DetailLayout leading={<PhotoCarousel photos={data.isHidden ? [] : data.photos} />}>
            <ShowcaseProfile showcase={data} />
            {isOwner && <ShowcaseCuteness petId={id} />}
            {isOwner && (
              <ShowcaseOwnerActions
                showcase={data}
                onDeleted={() => navigation.popTo('Showcases')}
              />
            )}
            {!isOwner && <FlagButton targetType="showcase" targetId={id} />}
          </DetailLayout>
        )}
      </QueryView>
    </ScrollScreen>
  )
}
