import type { Showcase } from '@pulang/shared/contracts/showcases'
import { useNavigation } from '@react-navigation/native'
import Siren from 'lucide-react-native/icons/siren'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { enqueueVisibilityChange, useDeleteShowcase } from '@/hooks/api/use-showcases'
import { useIsOnline } from '@/hooks/use-is-online'
import { usePendingPreview } from '@/hooks/use-pending-writes'
import { confirmDeletion, showToast } from '@/store/overlay-store'
import { SwitchField } from '../form/SwitchField'
import { Card } from '../ui/Card'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

interface ShowcaseOwnerActionsProps {
  readonly showcase: Showcase
  readonly onDeleted: () => void
}

export function ShowcaseOwnerActions({
  showcase,
  onDeleted,
}: ShowcaseOwnerActionsProps): JSX.Element {
  const { t } = useTranslation()
  const { id, name } = showcase
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const deletion = useDeleteShowcase(onDeleted)
  const isPublic = usePendingPreview<boolean>('showcase', id) ?? showcase.isPublic

  async function deleteShowcase(): Promise<void> {
    if (!isOnline) return showToast(t('myPets.deleteOffline', { name }))
    const isConfirmed = await confirmDeletion(
      t('showcase.deleteTitle', { name }),
      t('showcase.deleteBody'),
    )
    if (isConfirmed) deletion.mutate({ params: { id } })
  }

  return (
    <>
      <Card>
        <SwitchField
          label={t('showcase.fields.isPublic')}
          hint={t('showcase.fields.isPublicHint')}
          value={isPublic}
          disabled={showcase.isHidden}
          onChange={(nextIsPublic) => enqueueVisibilityChange(showcase, nextIsPublic)}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon={Siren}
          iconTone="lost"
          title={t('showcase.reportLost')}
          subtitle={t('showcase.reportLostHint')}
          onPress={() => navigation.navigate('ReportEditor', { kind: 'lost', showcaseId: id })}
        />
        <ListRow
          icon={Trash}
          iconTone="danger"
          title={t('showcase.delete')}
          trailing={null}
          disabled={deletion.isPending}
          onPress={deleteShowcase}
        />
      </ListGroup>
    </>
  )
}
