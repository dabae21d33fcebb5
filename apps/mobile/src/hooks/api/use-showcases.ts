import { assistantApi } from '@pulang/shared/contracts/assistant'
import { showcasesApi, type Showcase } from '@pulang/shared/contracts/showcases'
import { t } from 'i18next'
import { buildRequest } from '@/lib/queued-write'
import { enqueueWrite } from '@/services/queue/draft-queue'
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api'

export const SHOWCASE_READ_ENDPOINTS = [
  showcasesApi.listOwnShowcases,
  showcasesApi.getShowcase,
  showcasesApi.getShowcaseOffer,
  assistantApi.listCutenessHistory,
]

export function useOwnShowcases(): ApiQuery<typeof showcasesApi.listOwnShowcases> {
  return useApiQuery(showcasesApi.listOwnShowcases, {})
}

export function useShowcase(id: string): ApiQuery<typeof showcasesApi.getShowcase> {
  return useApiQuery(showcasesApi.getShowcase, { params: { id } })
}

export function useShowcaseOffer(id: string): ApiQuery<typeof showcasesApi.getShowcaseOffer> {
  return useApiQuery(showcasesApi.getShowcaseOffer, { params: { id } })
}

export function useAcceptShowcaseOffer(
  onSuccess: (showcase: { id: string }) => void,
): ApiMutation<typeof showcasesApi.acceptShowcaseOffer> {
  const options = { invalidates: SHOWCASE_READ_ENDPOINTS, onSuccess }
  return useApiMutation(showcasesApi.acceptShowcaseOffer, options)
}

export function useDeleteShowcase(
  onSuccess: () => void,
): ApiMutation<typeof showcasesApi.deleteShowcase> {
  const options = { invalidates: SHOWCASE_READ_ENDPOINTS, onSuccess }
  return useApiMutation(showcasesApi.deleteShowcase, options)
}

export async function enqueueVisibilityChange(
  { id, name, photos }: Showcase,
  isPublic: boolean,
): Promise<void> {
  await enqueueWrite({
    kind: 'showcase',
    recordId: id,
    title: name,
    subtitle: t(isPublic ? 'showcase.public' : 'showcase.private'),
    cover: photos[0],
    requests: [buildRequest(showcasesApi.updateShowcase, { params: { id }, body: { isPublic } })],
    invalidates: SHOWCASE_READ_ENDPOINTS,
    preview: isPublic,
  })
}
