import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { alertsApi } from '@pulang/shared/contracts/alerts'
import { reportsApi, type OwnReport, type ReportFields } from '@pulang/shared/contracts/reports'
import { sightingsApi } from '@pulang/shared/contracts/sightings'
import { STATE_CAPITALS } from '@pulang/shared/geo/states'
import type { Colour } from '@pulang/shared/rules/pets'
import Papa from 'papaparse'
import { ApiClient } from '../api-client'
import { renderPetPicture } from '../drawings/pet-picture'
import type { SampleAccountName } from './accounts'
import { uploadPicture, type SampleContext } from './sample-context'

const MILLISECONDS_PER_HOUR = 3_600_000

/** Rows with the same `seed` show the same animal. */
interface SampleReport extends Omit<ReportFields, 'colours' | 'photoIds' | 'lastSeenAt'> {
  author: SampleAccountName
  colours: string
  seed: number
  hoursAgo: number
}

function buildPastTimestamp(hoursAgo: number): string {
  return new Date(Date.now() - hoursAgo * MILLISECONDS_PER_HOUR).toISOString()
}

async function addSightings(witness: ApiClient, { id, lat, lng }: OwnReport): Promise<void> {
  await new ApiClient(witness.serverUrl).call(sightingsApi.createSighting, {
    params: { id },
    body: {
      lat: lat - 0.001,
      lng: lng - 0.003,
      seenAt: buildPastTimestamp(11),
      placeLabel: 'Behind the wet market',
      note: 'An orange cat was eating near the fish stall.',
    },
  })
  await witness.call(sightingsApi.createSighting, {
    params: { id },
    body: {
      lat: lat - 0.004,
      lng: lng - 0.005,
      seenAt: buildPastTimestamp(6),
      placeLabel: 'The playground on Jalan SS2/3',
      note: 'He ran towards the LRT station when it started to rain.',
    },
  })
}

export async function loadSampleReports({ clients }: SampleContext): Promise<void> {
  const csv = await readFile(path.join(import.meta.dirname, 'reports.csv'), 'utf8')
  const samples = Papa.parse<SampleReport>(csv.trim(), { header: true, dynamicTyping: true }).data
  await clients.adopter.call(alertsApi.saveAlertSubscription, {
    body: { ...STATE_CAPITALS['Kuala Lumpur'], radiusKm: 5, species: ['cat', 'dog'] },
  })

  for (const [variant, sample] of samples.entries()) {
    const client = clients[sample.author]
    const colours = sample.colours.split(' ') as Colour[]
    const picture = await renderPetPicture({ ...sample, colours, variant })
    const photoIds = [await uploadPicture(client, picture)]
    const report = await client.call(reportsApi.createReport, {
      body: { ...sample, colours, photoIds, lastSeenAt: buildPastTimestamp(sample.hoursAgo) },
    })
    if (sample.author === 'owner') await addSightings(clients.adopter, report)
  }
}
