import { assistantApi, type AiQuota, type CutenessResult } from '@pulang/shared/contracts/assistant'
import type { Endpoint, EndpointInput } from '@pulang/shared/contracts/endpoint'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import type { DraftPhoto } from '@/lib/draft-photo'
import { callAiEndpoint, selectCurrentQuota } from '@/services/ai-calls'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { invalidateEndpoints } from '@/services/query-client'
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type PagedQuery,
} from './use-api'

const HISTORY_PAGE_SIZE = 60

export function useAiQuota(): AiQuota | undefined {
  return selectCurrentQuota(useApiQuery(assistantApi.getQuota, {}).data)
}

/** Shows no toast; the caller displays `error` beside its retry button. */
export function useAiMutation<E extends Endpoint>(endpoint: E): ApiMutation<E> {
  return useMutation({ mutationFn: (input: EndpointInput<E>) => callAiEndpoint(endpoint, input) })
}

export function useScorePhoto(
  petId: string | undefined,
): UseMutationResult<CutenessResult, Error, DraftPhoto> {
  return useMutation({
    mutationFn: async (photo: DraftPhoto) => {
      const { id: photoId } = await ensurePhotoUploaded(photo)
      return callAiEndpoint(assistantApi.scoreCuteness, { body: { photoId, petId } })
    },
    onSuccess: () => void invalidateEndpoints([assistantApi.listCutenessHistory]),
  })
}

export function useCutenessHistory(petId: string | undefined): PagedQuery<CutenessResult> {
  return useApiPages(assistantApi.listCutenessHistory, {
    query: { petId, limit: HISTORY_PAGE_SIZE },
  })
}

export function useDeleteCutenessResult(
  onSuccess: () => void,
): ApiMutation<typeof assistantApi.deleteCutenessResult> {
  const options = { invalidates: [assistantApi.listCutenessHistory], onSuccess }
  return useApiMutation(assistantApi.deleteCutenessResult, options)
}
