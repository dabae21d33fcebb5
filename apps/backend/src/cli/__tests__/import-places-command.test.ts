import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { expect, onTestFinished, vi } from 'vitest'
import { test } from '../../../test/api-test'
import { importPlacesCommand } from '../import-places-command'

test('import-places prints each skipped row and a summary', async ({ server }) => {
  const { DATABASE_URL, PUBLIC_URL, CONTACT_EMAIL, MEDIA_DIR } = server.settings
  for (const [name, value] of Object.entries({
    DATABASE_URL,
    PUBLIC_URL,
    CONTACT_EMAIL,
    MEDIA_DIR,
  })) {
    vi.stubEnv(name, value)
  }
  const log = vi.spyOn(console, 'log').mockReturnValue()
  onTestFinished(() => {
    vi.unstubAllEnvs()
    log.mockRestore()
  })
  const filePath = path.join(MEDIA_DIR, 'vets.csv')
  await writeFile(filePath, 'name,lat,lng\nMesra,3.15,101.7\nMerlion,1.3521,103.8198\nDesa,,')

  await importPlacesCommand.parseAsync([filePath, '--type', 'vet'], { from: 'user' })

  expect(log.mock.calls.flat()).toEqual([
    'Skipped row 3 (Merlion): outside Malaysia (1.3521, 103.8198)',
    'Skipped row 4 (Desa): no coordinates',
    '1 created, 0 updated, 0 unchanged, 2 skipped',
  ])
})
