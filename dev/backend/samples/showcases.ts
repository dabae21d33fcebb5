import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { showcasesApi, type ShowcaseFields } from '@pulang/shared/contracts/showcases'
import { renderPetPicture } from '../drawings/pet-picture'
import type { SampleAccountName } from './accounts'
import { uploadPicture, type SampleContext } from './sample-context'

const CAT_PHOTO_PATH = path.join(import.meta.dirname, '../../../apps/backend/test/fixtures/cat.jpg')

interface SampleShowcase extends Omit<ShowcaseFields, 'photoIds'> {
  owner: SampleAccountName
  seed: number
  pictureCount: number
}

const SAMPLE_SHOWCASES: SampleShowcase[] = [
  {
    owner: 'owner',
    seed: 702,
    pictureCount: 1,
    name: 'Kopi',
    species: 'dog',
    breed: 'Kampung dog',
    gender: 'male',
    colours: ['brown', 'white'],
    birthday: '2020-08-31',
    story: 'Followed us home from the pasar malam and never left. Afraid of nothing but thunder.',
    isPublic: false,
  },
  {
    owner: 'owner',
    seed: 701,
    pictureCount: 3,
    name: 'Kaya',
    species: 'cat',
    breed: 'Domestic Short Hair',
    gender: 'female',
    colours: ['orange', 'white'],
    birthday: '2023-03-14',
    story:
      'We found Kaya under the car during a thunderstorm, small enough to fit in a teacup. She now supervises breakfast, sleeps in the laundry basket and greets every delivery rider at the gate.',
    isPublic: true,
  },
]

export async function loadSampleShowcases({ clients }: SampleContext): Promise<void> {
  for (const { owner, seed, pictureCount, ...fields } of SAMPLE_SHOWCASES) {
    const client = clients[owner]
    const photoIds = await Promise.all(
      Array.from({ length: pictureCount }, async (_unused, variant) =>
        uploadPicture(client, await renderPetPicture({ ...fields, seed, variant })),
      ),
    )
    await client.call(showcasesApi.createShowcase, { body: { ...fields, photoIds } })
  }

  // The detector does not recognise drawings, so one profile has a photograph to score.
  const photoIds = [await uploadPicture(clients.owner, await readFile(CAT_PHOTO_PATH))]
  await clients.owner.call(showcasesApi.createShowcase, {
    body: { name: 'Chelsea', species: 'cat', colours: ['brown', 'orange'], photoIds },
  })
}
