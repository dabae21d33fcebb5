import { guidesApi } from '@pulang/shared/contracts/guides'
import { buildGuidePicturePath } from '@pulang/shared/rules/guides'
import type { Locale } from '@pulang/shared/rules/locale'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { FIRST_AID_PICTURES, listFirstAidGuides, type ReadableGuide } from '@/lib/first-aid'
import { getServerUrl } from '@/lib/server-url'
import { callApi } from '@/services/api-client'
import { retainPhoto } from '@/services/photos/photo-cache'
import { buildQueryKey } from '@/services/query-client'
import { useGuideStore } from '@/store/guide-store'
import { useLocale } from '@/store/preferences-store'
import { useApiQuery, type ApiQuery } from './use-api'

const GUIDES_STALE_TIME_MS = 60 * 60_000
export const GUIDE_READ_ENDPOINTS = [
  guidesApi.listGuides,
  guidesApi.listManagedGuides,
  guidesApi.getManagedGuide,
]

interface GuideLibrary {
  guides: ReadableGuide[]
  /** False until the first download, while only first aid is available. */
  isComplete: boolean
  download: UseQueryResult<null>
}

async function savePicture(name: string): Promise<void> {
  if (FIRST_AID_PICTURES[name]) return
  const url = `${getServerUrl()}${buildGuidePicturePath(name)}`
  if (await Image.prefetch(url, 'disk')) await retainPhoto(url)
}

async function downloadGuides(locale: Locale, signal: AbortSignal): Promise<null> {
  const guides = await callApi(guidesApi.listGuides, { query: { locale } }, { signal })
  useGuideStore.setState({ locale, guides })
  for (const { picture } of guides) void savePicture(picture)
  return null
}

/** Returns the guides on this device at once, and refreshes them in the background. */
export function useGuides(): GuideLibrary {
  const locale = useLocale()
  const saved = useGuideStore()
  const download = useQuery({
    queryKey: buildQueryKey(guidesApi.listGuides, { query: { locale } }),
    queryFn: ({ signal }) => downloadGuides(locale, signal),
    staleTime: saved.locale === locale ? GUIDES_STALE_TIME_MS : 0,
    meta: { isPersisted: false },
  })
  if (saved.locale === locale) return { guides: saved.guides, isComplete: true, download }

  // Until this language is downloaded, guides saved in the previous one remain readable.
  const firstAid = listFirstAidGuides(locale)
  const otherGuides = saved.guides.filter((guide) =>
    firstAid.every(({ slug }) => slug !== guide.slug),
  )
  return { guides: [...firstAid, ...otherGuides], isComplete: saved.locale !== null, download }
}

export function useManagedGuides(): ApiQuery<typeof guidesApi.listManagedGuides> {
  return useApiQuery(guidesApi.listManagedGuides, {})
}

export function useManagedGuide(id: string): ApiQuery<typeof guidesApi.getManagedGuide> {
  return useApiQuery(guidesApi.getManagedGuide, { params: { id } }, { staleTime: 0 })
}

export function useGuidePictures(): ApiQuery<typeof guidesApi.listGuidePictures> {
  return useApiQuery(guidesApi.listGuidePictures, {})
}
