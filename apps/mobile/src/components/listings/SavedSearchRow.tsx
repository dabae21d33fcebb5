import { MAX_NEW_MATCH_COUNT, type SavedSearch } from '@pulang/shared/contracts/saved-searches'
import Search from 'lucide-react-native/icons/search'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDeleteSavedSearch, useMarkSearchViewed } from '@/hooks/api/use-saved-searches'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import { joinFacts } from '@/lib/format'
import { Badge } from '../ui/Badge'
import { Card } from '../ui/Card'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { listFilterLabels } from './filter-labels'
import { SPECIES_ICONS } from './pet-options'

export function SavedSearchRow({ search }: { readonly search: SavedSearch }): JSX.Element {
  const { t } = useTranslation()
  const openBrowse = useOpenBrowse()
  const viewing = useMarkSearchViewed()
  const deletion = useDeleteSavedSearch()
  const { id, filters, newCount } = search
  const filterLabels = listFilterLabels(filters).map(({ label }) => label)
  const title =
    joinFacts([filters.q && `“${filters.q}”`, ...filterLabels]) ||
    t('listings.savedSearches.allPets')
  const total = newCount < MAX_NEW_MATCH_COUNT ? newCount : `${MAX_NEW_MATCH_COUNT - 1}+`

  function openSearch(): void {
    viewing.mutate({ params: { id } })
    openBrowse({ ...filters })
  }

  return (
    <Card flush style={styles.card}>
      <ListRow
        icon={filters.species ? SPECIES_ICONS[filters.species] : Search}
        title={title}
        trailing={
          newCount > 0 && (
            <Badge
              tone="success"
              label={t('listings.savedSearches.newCount', { total })}
              style={styles.badge}
            />
          )
        }
        style={styles.row}
        onPress={openSearch}
      />
      <IconButton
        icon={Trash}
        tone="secondary"
        label={t('common.removeItem', { name: title })}
        onPress={() => deletion.mutate({ params: { id } })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, minHeight: 72, paddingRight: 0 },
  badge: { alignSelf: 'center' },
})
