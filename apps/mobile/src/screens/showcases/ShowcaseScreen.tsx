import Pencil from 'lucide-react-native/icons/pencil'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ShowcaseCuteness } from '@/components/showcases/ShowcaseCuteness'
import { ShowcaseOwnerActions } from '@/components/showcases/ShowcaseOwnerActions'
import { ShowcaseProfile } from '@/components/showcases/ShowcaseProfile'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { Button } from '@/components/ui/Button'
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
