import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Search from 'lucide-react-native/icons/search'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { NearbyVets } from '@/components/directory/NearbyVets'
import { LocationChip } from '@/components/location/LocationChip'
import { LocationProblemNotice } from '@/components/location/LocationProblemNotice'
import { Button } from '@/components/ui/Button'
import { Carousel } from '@/components/ui/Carousel'
import { Chip } from '@/components/ui/Chip'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { RowsSkeleton } from '@/components/ui/Skeleton'
import { usePlaces } from '@/hooks/api/use-places'
import { useLocateDevice } from '@/hooks/use-locate-device'
import { openMapSearch } from '@/services/place-links'
import { setUserLocation, useUserLocation } from '@/store/preferences-store'

const OPEN_VET_COUNT = 4
// Malay for animal clinic, which is what most vets call themselves on their signs.
const VET_SEARCH_TEXT = 'klinik haiwan'

export function NearestVetScreen(): JSX.Element {
  const { t } = useTranslation()
  const { lat, lng, source } = useUserLocation()
  const { startLocating, isLocating, problem } = useLocateDevice(setUserLocation)
  const nearestVets = usePlaces({ type: 'vet', lat, lng })
  const openVets = usePlaces({ type: 'vet', openNow: true, lat, lng, limit: OPEN_VET_COUNT })

  const toolbar = (
    <Carousel gap="sm">
      <LocationChip />
      {source !== 'gps' && (
        <Chip
          icon={LocateFixed}
          label={t('common.location.useGps')}
          disabled={isLocating}
          onPress={startLocating}
        />
      )}
    </Carousel>
  )

  return (
    <ScrollScreen title={t('directory.nearestVet.title')} toolbar={toolbar}>
      {problem && <LocationProblemNotice problem={problem} />}
      {openVets.isLoading ? (
        <RowsSkeleton />
      ) : (
        <QueryView query={nearestVets} skeleton={<RowsSkeleton />}>
          {(vets) => <NearbyVets nearestVets={vets} openVets={getVisibleData(openVets) ?? []} />}
        </QueryView>
      )}
      {/* In an emergency there must be a next step even if the directory is empty or unreachable. */}
      <Button
        variant="outline"
        icon={Search}
        label={t('directory.nearestVet.searchMaps')}
        onPress={() => openMapSearch(VET_SEARCH_TEXT)}
      />
    </ScrollScreen>
  )
}
