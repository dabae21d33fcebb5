import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { PlaceImportService } from '@pulang/backend/services/place-import-service'
import type { SampleContext } from './sample-context'

/** Every name says "example" or "sample", and no phone number can be dialled. */
export async function loadSamplePlaces({ core }: SampleContext): Promise<void> {
  const content = await readFile(path.join(import.meta.dirname, 'places.csv'))
  await new PlaceImportService(core.context).importPlaces(content)
}
