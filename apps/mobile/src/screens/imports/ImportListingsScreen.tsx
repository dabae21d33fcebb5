import type { JSX } from 'react'
import { ImportReview } from '@/components/imports/ImportReview'
import { ImportStart } from '@/components/imports/ImportStart'
import { ImportSummary } from '@/components/imports/ImportSummary'
import { useListingImport } from '@/hooks/api/use-listing-import'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useUserLocation } from '@/store/preferences-store'
import { useCurrentUser } from '@/store/session-store'

export function ImportListingsScreen(): JSX.Element {
  const user = useCurrentUser()
  const location = useUserLocation()
  const importer = useListingImport({ defaultState: user?.state ?? location.state })
  const { preview, savedResult } = importer
  useDiscardGuard(preview !== undefined && savedResult === undefined)

  if (savedResult) return <ImportSummary rows={savedResult.rows} />
  if (preview) return <ImportReview importer={importer} preview={preview} />
  return <ImportStart importer={importer} />
}
