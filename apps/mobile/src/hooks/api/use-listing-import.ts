import type { EndpointInput } from '@pulang/shared/contracts/endpoint'
import { importsApi, type ImportResult } from '@pulang/shared/contracts/imports'
import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { uploadFile } from '@/services/api-client'
import type { LocalFile } from '@/services/form-file'
import { pickSpreadsheet } from '@/services/import-files'
import { invalidateEndpoints } from '@/services/query-client'
import { showErrorToast } from '@/store/overlay-store'
import { useApiQuery } from './use-api'

export type ImportSettings = EndpointInput<typeof importsApi.importListings>['body']

interface ImportRequest {
  file: LocalFile
  settings: ImportSettings
}

export interface ImportPreview extends ImportRequest {
  result: ImportResult
}

export interface ListingImport {
  /** The last preview that succeeded. Saving imports exactly this file with these settings. */
  preview: ImportPreview | undefined
  previewError: Error | null
  isPreviewing: boolean
  savedResult: ImportResult | undefined
  isSaving: boolean
  chooseFile: () => void
  changeSettings: (changes: ImportSettings) => void
  saveImport: () => void
}

/** The number of files that the export needs, so that each fits the limits of an import. */
export function useExportPartCount(): number {
  const { data } = useApiQuery(importsApi.countExportParts, {}, { staleTime: 0 })
  return Math.max(1, data?.count ?? 1)
}

function sendImport({ file, settings }: ImportRequest, dryRun: boolean): Promise<ImportResult> {
  return uploadFile(importsApi.importListings, { query: { dryRun }, body: settings }, file)
}

export function useListingImport(initialSettings: ImportSettings): ListingImport {
  const [preview, setPreview] = useState<ImportPreview>()
  // A mutation, so that a result of several megabytes stays out of the persisted query cache.
  const dryRun = useMutation({ mutationFn: (request: ImportRequest) => sendImport(request, true) })
  const save = useMutation({
    mutationFn: (request: ImportRequest) => sendImport(request, false),
    onSuccess: () => void invalidateEndpoints(LISTING_READ_ENDPOINTS),
    onError: showErrorToast,
  })

  function requestPreview(request: ImportRequest): void {
    dryRun.mutate(request, { onSuccess: (result) => setPreview({ ...request, result }) })
  }

  function previewFile(file: LocalFile | undefined): void {
    if (!file) return
    setPreview(undefined)
    requestPreview({ file, settings: initialSettings })
  }

  function changeSettings(changes: ImportSettings): void {
    const request = dryRun.variables
    if (request)
      requestPreview({ file: request.file, settings: { ...request.settings, ...changes } })
  }

  return {
    preview,
    previewError: dryRun.error,
    isPreviewing: dryRun.isPending,
    savedResult: save.data,
    isSaving: save.isPending,
    chooseFile: () => void pickSpreadsheet().then(previewFile, showErrorToast),
    changeSettings,
    saveImport: () => preview && save.mutate(preview),
  }
}
