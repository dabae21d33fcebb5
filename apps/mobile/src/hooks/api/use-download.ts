import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { sendRequest } from '@/services/api-client'
import { shareFile } from '@/services/share-file'
import { showErrorToast } from '@/store/overlay-store'

const DOWNLOAD_TIMEOUT_MS = 120_000

interface Download {
  /** Relative to the server; see `buildRequestPath`. */
  path: string
  fileName: string
  mimeType: string
}

// An error response arrives as bytes too, which would hide its code.
function decodeErrorBody(body: ArrayBuffer, _headers: unknown, status = 0): unknown {
  return status >= 400 ? JSON.parse(new TextDecoder().decode(body)) : body
}

/** Fetches a file from the server and hands it to the share sheet, or to the browser's downloads. */
export function useDownload(): UseMutationResult<void, Error, Download> {
  return useMutation<void, Error, Download>({
    mutationFn: async ({ path, fileName, mimeType }) => {
      const content = await sendRequest<ArrayBuffer>({
        url: path,
        responseType: 'arraybuffer',
        transformResponse: decodeErrorBody,
        timeout: DOWNLOAD_TIMEOUT_MS,
      })
      await shareFile(content, fileName, mimeType)
    },
    onError: showErrorToast,
  })
}
