import { MAX_NEW_MATCH_COUNT, type SavedSearch } from '@pulang/shared/contracts/saved-searches'
import Search from 'lucide-react-native/icons/search'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDeleteSavedSearch, useMarkSearchViewed } from '@/hooks/api/use-saved-searches'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import { joinFacts } from '@/lib/format'
import { spacing } from '@/theme/tokens'
import { Badge } from '../ui/Badge'
import { Card } from '../ui/Card'
import { IconButton } from '../ui/IconButton'
import { IconTile } from '../ui/IconTile'
import { Column } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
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
      <Touchable style={styles.summary} onPress={openSearch}>
        <IconTile icon={filters.species ? SPECIES_ICONS[filters.species] : Search} />
        <Column gap="xs" fill>
          <Text variant="strong">{title}</Text>
          {newCount > 0 ? (
            <Badge tone="success" label={t('listings.savedSearches.newCount', { total })} />
          ) : (
            <Text variant="small" tone="secondary">
              {t('listings.savedSearches.nothingNew')}
            </Text>
          )}
        </Column>
      </Touchable>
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
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
})
