import type { Showcase } from '@pulang/shared/contracts/showcases'
import { useNavigation } from '@react-navigation/native'
import Siren from 'lucide-react-native/icons/siren'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { enqueueVisibilityChange, useDeleteShowcase } from '@/hooks/api/use-showcases'
import { usePendingPreview } from '@/hooks/use-pending-writes'
import { confirmDeletion } from '@/store/overlay-store'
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
  const deletion = useDeleteShowcase(onDeleted)
  const isPublic = usePendingPreview<boolean>('showcase', id) ?? showcase.isPublic

  async function handleDelete(): Promise<void> {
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
          iconTone="neutral"
          title={t('showcase.delete')}
          trailing={null}
          disabled={deletion.isPending}
          onPress={handleDelete}
        />
      </ListGroup>
    </>
  )
}
