import Plus from 'lucide-react-native/icons/plus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PlaceList } from '@/components/directory/PlaceList'
import { PlaceSummary } from '@/components/directory/PlaceSummary'
import { Button } from '@/components/ui/Button'
import { PressableCard } from '@/components/ui/Card'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { usePlaces } from '@/hooks/api/use-places'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import type { ScreenProps } from '@/lib/navigation'

export function ManagePlacesScreen({ navigation }: ScreenProps<'ManagePlaces'>): JSX.Element {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const q = useDebouncedValue(searchText.trim())
  const places = usePlaces({ q })
  const addButton = (
    <Button
      icon={Plus}
      label={t('manage.places.add')}
      onPress={() => navigation.navigate('PlaceEditor')}
    />
  )

  return (
    <Screen
      width="wide"
      title={t('manage.places.title')}
      footer={addButton}
      toolbar={
        <SearchField label={t('directory.search')} value={searchText} onChange={setSearchText} />
      }
    >
      <PlaceList
        query={places}
        scrollResetKey={q}
        renderItem={(place) => (
          <PressableCard onPress={() => navigation.navigate('PlaceEditor', { id: place.id })}>
            <PlaceSummary place={place} />
          </PressableCard>
        )}
        empty={{
          illustration: 'directory',
          title: t(q ? 'directory.noMatchTitle' : 'directory.emptyTitle'),
          message: t('manage.places.emptyBody'),
        }}
      />
    </Screen>
  )
}
