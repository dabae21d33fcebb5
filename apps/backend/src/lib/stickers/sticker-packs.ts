import { readdirSync, readFileSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { localeSchema } from '@pulang/shared/contracts/fields'
import { zipSync, type Zippable } from 'fflate'
import { z } from 'zod'
import { resolveContentPath } from '../../paths'

export const STICKERS_DIRECTORY = resolveContentPath('stickers')
export const STICKERS_PATH = '/content/stickers'

const manifestSchema = z.object({
  title: z.record(localeSchema, z.string()),
  stickers: z.array(
    z.object({ file: z.string(), caption: z.string(), emoji: z.array(z.string()) }),
  ),
})

export type PackManifest = z.output<typeof manifestSchema> & { id: string }

export function readPackManifests(): PackManifest[] {
  const entries = readdirSync(STICKERS_DIRECTORY, { withFileTypes: true })
  const packIds = entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name)
  return packIds.sort().map((id) => {
    const manifestJson = readFileSync(path.join(STICKERS_DIRECTORY, id, 'pack.json'), 'utf8')
    return { id, ...manifestSchema.parse(JSON.parse(manifestJson)) }
  })
}

/** Returns a `.wastickers` file: a flat zip of the title, the author, the tray icon and the stickers. */
export async function buildWhatsAppArchive(pack: PackManifest): Promise<Buffer> {
  const files: Zippable = {
    'title.txt': Buffer.from(pack.title.en),
    'author.txt': Buffer.from('Pulang'),
  }
  for (const fileName of ['tray.png', ...pack.stickers.map(({ file }) => file)]) {
    files[fileName] = await readFile(path.join(STICKERS_DIRECTORY, pack.id, fileName))
  }
  // The images are already compressed.
  return Buffer.from(zipSync(files, { level: 0 }))
}
