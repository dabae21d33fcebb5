import type { ApiClient } from '@pulang/dev-backend/api-client'
import type { EndpointInput } from '@pulang/shared/contracts/endpoint'
import { importsApi } from '@pulang/shared/contracts/imports'
import Papa from 'papaparse'
import { LISTING_DESCRIPTION } from './listings'

type ImportSettings = EndpointInput<typeof importsApi.importListings>['body']

/** Returns CSV whose rows need only a photo. Each entry overrides the cells of one row. */
export function buildPetsCsv(overrides: Record<string, string>[] = [{}]) {
  return Papa.unparse(
    overrides.map((cells, index) => ({
      code: `C${index + 1}`,
      name: `Oyen ${index + 1}`,
      species: 'kucing',
      age: '3 bulan',
      state: 'Selangor',
      description: LISTING_DESCRIPTION,
      fee: 'RM50',
      ...cells,
    })),
  )
}

export function importCsv(
  client: ApiClient,
  csv: string,
  { dryRun, ...body }: ImportSettings & { dryRun?: boolean } = {},
) {
  const file = new File([csv], 'pets.csv')
  return client.call(importsApi.importListings, { query: { dryRun }, body, file })
}

/** Imports one row and returns its result. */
export async function importPet(
  client: ApiClient,
  cells: Record<string, string> = {},
  settings: Parameters<typeof importCsv>[2] = {},
) {
  const { rows } = await importCsv(client, buildPetsCsv([cells]), settings)
  return rows[0]
}
