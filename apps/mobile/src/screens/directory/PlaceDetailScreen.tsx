import { hasRole } from '@pulang/shared/rules/roles'
import Pencil from 'lucide-react-native/icons/pencil'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PlaceActions } from '@/components/directory/PlaceActions'
import { PlaceProfile, PlaceProfileSkeleton } from '@/components/directory/PlaceProfile'
import { IconButton } from '@/components/ui/IconButton'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { usePlace } from '@/hooks/api/use-places'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

export function PlaceDetailScreen({ route, navigation }: ScreenProps<'PlaceDetail'>): JSX.Element {
  const { t } = useTranslation()
  const { id } = route.params
  const isAdmin = hasRole(useCurrentUser(), 'admin')
  const query = usePlace(id)
  const place = getVisibleData(query)
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.navigate('PlaceEditor', { id })}
    />
  )

  return (
    <ScrollScreen
      width="wide"
      title={t(place ? `directory.types.${place.type}` : 'common.tabs.directory')}
      actions={place && isAdmin && editButton}
      footer={place && <PlaceActions place={place} />}
    >
      <QueryView query={query} skeleton={<PlaceProfileSkeleton />}>
        {(data) => <PlaceProfile place={data} />}
      </QueryView>
    </ScrollScreen>
  )
}
