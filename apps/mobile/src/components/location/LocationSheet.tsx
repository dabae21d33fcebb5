import type { Town } from '@pulang/shared/contracts/geo'
import { STATE_CAPITALS, STATE_NAMES } from '@pulang/shared/geo/states'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTowns } from '@/hooks/api/use-platform'
import { useLocateDevice } from '@/hooks/use-locate-device'
import type { LocationProblem } from '@/services/device-location'
import type { UserLocation } from '@/store/preferences-store'
import { spacing } from '@/theme/tokens'
import { Button } from '../ui/Button'
import { Column } from '../ui/Layout'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'
import { SearchField } from '../ui/SearchField'
import { Sheet } from '../ui/Sheet'
import { LocationProblemNotice } from './LocationProblemNotice'

const MAX_RESULT_COUNT = 30
const CAPITALS: Town[] = STATE_NAMES.map((state) => ({ state, ...STATE_CAPITALS[state] }))

interface LocationOptionsProps {
  /** Why an earlier GPS attempt failed. */
  readonly initialProblem?: LocationProblem
  readonly onSelect: (location: UserLocation) => void
}

function LocationOptions({ initialProblem, onSelect }: LocationOptionsProps): JSX.Element {
  const { t } = useTranslation()
  const { data: towns = CAPITALS } = useTowns()
  const { startLocating, isLocating, problem = initialProblem } = useLocateDevice(onSelect)
  const [searchText, setSearchText] = useState('')
  const searchTerm = searchText.trim().toLowerCase()
  const getStateLabel = (town: Town): string => t(`common.states.${town.state}`)
  const matchesSearch = (town: Town): boolean =>
    `${town.city} ${town.state} ${getStateLabel(town)}`.toLowerCase().includes(searchTerm)
  const results = searchTerm ? towns.filter(matchesSearch).slice(0, MAX_RESULT_COUNT) : CAPITALS

  return (
    <>
      <Column style={styles.controls}>
        <SearchField
          label={t('common.location.search')}
          value={searchText}
          onChange={setSearchText}
        />
        {!searchTerm && (
          <Button
            variant="tonal"
            icon={LocateFixed}
            label={t('common.location.useGps')}
            loading={isLocating}
            onPress={startLocating}
          />
        )}
        {!searchTerm && problem && <LocationProblemNotice problem={problem} />}
        {results.length === 0 && <Notice message={t('common.location.noMatch')} />}
      </Column>
      {results.map((town) => (
        <ListRow
          key={`${town.city} ${town.lat}`}
          title={searchTerm ? town.city : getStateLabel(town)}
          subtitle={searchTerm ? getStateLabel(town) : undefined}
          onPress={() => onSelect({ ...town, source: 'town' })}
        />
      ))}
    </>
  )
}

interface LocationSheetProps extends LocationOptionsProps {
  readonly visible: boolean
  readonly onClose: () => void
}

/** Picks a location by GPS, by state (its capital) or by town. */
export function LocationSheet({
  visible,
  onClose,
  onSelect,
  initialProblem,
}: LocationSheetProps): JSX.Element {
  const { t } = useTranslation()

  function selectLocation(location: UserLocation): void {
    onClose()
    onSelect(location)
  }

  return (
    <Sheet flush tall visible={visible} title={t('common.location.choose')} onClose={onClose}>
      <LocationOptions initialProblem={initialProblem} onSelect={selectLocation} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
