import { ownListingFiltersSchema, type BulkStatusResult } from '@pulang/shared/contracts/listings'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { countGroup, GroupChips } from '@/components/my-pets/GroupChips'
import { IncompleteDraftsSheet } from '@/components/my-pets/IncompleteDraftsSheet'
import { MyPetsMenu } from '@/components/my-pets/MyPetsMenu'
import { OwnPetList } from '@/components/my-pets/OwnPetList'
import { QuietPetsNotice } from '@/components/my-pets/QuietPetsNotice'
import { SelectionBar } from '@/components/my-pets/SelectionBar'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { Button } from '@/components/ui/Button'
import type { EmptyStateProps } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { useOwnListingCounts } from '@/hooks/api/use-own-listings'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import { useHardwareBack } from '@/hooks/use-hardware-back'
import { useListingSelection } from '@/hooks/use-listing-selection'
import { usePendingWrites } from '@/hooks/use-pending-writes'
import type { ScreenProps } from '@/lib/navigation'

export function MyPetsScreen({ route, navigation }: ScreenProps<'MyPets'>): JSX.Element {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const [bulkResult, setBulkResult] = useState<BulkStatusResult>()
  // Route parameters can come from a link, so they are validated like any other input.
  const status = ownListingFiltersSchema.safeParse(route.params).data?.status
  const q = useDebouncedValue(searchText.trim() || undefined)
  const { data: counts = {} } = useOwnListingCounts(q)
  const selector = useListingSelection({ status, q }, counts)
  useHardwareBack(selector.isActive, selector.endSelection)
  const isFiltered = status !== undefined || searchText !== '' || q !== undefined
  const hasListings = countGroup(counts, undefined) > 0
  const includesDrafts = status === undefined || status === 'draft'
  const includesQuietPets = status === undefined || status === 'available' || status === 'quiet'
  const quietCount = includesQuietPets ? countGroup(counts, 'quiet') : 0
  const hasPendingWrites = usePendingWrites('listing').length > 0

  function clearFilters(): void {
    setSearchText('')
    navigation.setParams({ status: undefined })
  }

  const noMatchState: EmptyStateProps = {
    illustration: 'search',
    title: t('myPets.noMatchTitle'),
    message: t('myPets.noMatchBody'),
    action: { variant: 'outline', label: t('myPets.showAll'), onPress: clearFilters },
  }
  const noPetsState: EmptyStateProps = {
    illustration: 'pets',
    title: t('myPets.emptyTitle'),
    message: t('myPets.emptyBody'),
    action: {
      variant: 'text',
      icon: FileSpreadsheet,
      label: t('myPets.import'),
      onPress: () => navigation.navigate('ImportListings'),
    },
  }

  const toolbar = (hasListings || isFiltered) && (
    <>
      <SearchField label={t('myPets.search')} value={searchText} onChange={setSearchText} />
      <GroupChips
        counts={counts}
        value={status}
        onChange={(group) => navigation.setParams({ status: group })}
      />
    </>
  )
  const actions = selector.isActive ? (
    <IconButton icon={X} label={t('myPets.bulk.end')} onPress={selector.endSelection} />
  ) : (
    <>
      {hasListings && (
        <Button variant="text" label={t('myPets.bulk.select')} onPress={selector.selectNone} />
      )}
      <MyPetsMenu />
    </>
  )
  const footer = selector.isActive ? (
    <SelectionBar
      selector={selector}
      hasDrafts={includesDrafts && countGroup(counts, 'draft') > 0}
      onIncomplete={setBulkResult}
    />
  ) : (
    <Button
      icon={Plus}
      label={t('listings.listPet')}
      onPress={() => navigation.navigate('PetEditor')}
    />
  )

  return (
    <Screen
      width="wide"
      title={t('myPets.title')}
      actions={actions}
      toolbar={toolbar}
      footer={footer}
    >
      <OwnPetList
        filters={{ status, q }}
        selector={selector}
        empty={isFiltered ? noMatchState : noPetsState}
        header={
          (hasPendingWrites || quietCount > 0) && (
            <>
              <PendingWrites kind="listing" />
              {quietCount > 0 && (
                <QuietPetsNotice count={quietCount} q={q} onConfirmed={clearFilters} />
              )}
            </>
          )
        }
      />
      {bulkResult && (
        <IncompleteDraftsSheet result={bulkResult} onClose={() => setBulkResult(undefined)} />
      )}
    </Screen>
  )
}
