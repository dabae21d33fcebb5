import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import sharp, { type Sharp } from 'sharp'
import { readSource } from './source'
import { composeSticker } from './sticker'

const MOBILE_ASSETS = 'apps/mobile/assets'
const BACKEND_CONTENT = 'apps/backend/content'
const WEBP_QUALITIES = [92, 88, 84, 80, 75, 70]
/** The illustrations that the server-rendered pages also show. */
const PAGE_ILLUSTRATIONS = ['inbox', 'search', 'sign-in']

async function writeOutput(outputPath: string, content: Buffer | string): Promise<void> {
  const absolutePath = path.join(import.meta.dirname, '..', outputPath)
  await mkdir(path.dirname(absolutePath), { recursive: true })
  await writeFile(absolutePath, content)
}

/** Writes `image` at the highest quality that fits `maxBytes`. */
async function writeWebp(outputPath: string, image: Sharp, maxBytes: number): Promise<void> {
  for (const quality of WEBP_QUALITIES) {
    const webp = await image.webp({ quality, effort: 5, smartSubsample: true }).toBuffer()
    if (webp.length <= maxBytes) return writeOutput(outputPath, webp)
  }
  throw new Error(`${outputPath} exceeds maxBytes (${maxBytes}) at the lowest quality`)
}

async function writePng(outputPath: string, image: Sharp): Promise<void> {
  await writeOutput(outputPath, await image.png({ compressionLevel: 9 }).toBuffer())
}

async function renderBrand(): Promise<void> {
  const icon = await readSource('brand/icon.svg')
  const adaptiveIcon = await readSource('brand/adaptive-icon.svg')
  const mark = await readSource('brand/mark.svg')
  await writePng(`${MOBILE_ASSETS}/icon.png`, sharp(icon).removeAlpha())
  await writePng(`${MOBILE_ASSETS}/adaptive-icon.png`, sharp(adaptiveIcon))
  await writePng(`${MOBILE_ASSETS}/splash-icon.png`, sharp(mark).resize(512))
  await writePng(`${MOBILE_ASSETS}/favicon.png`, sharp(mark).resize(48))
  await writeWebp(`${MOBILE_ASSETS}/illustrations/mark.webp`, sharp(mark).resize(192), 20_000)
  await writeWebp(`${BACKEND_CONTENT}/brand/mark.webp`, sharp(mark).resize(192), 20_000)
  for (const name of PAGE_ILLUSTRATIONS) {
    const svg = await readSource(`illustrations/${name}.svg`)
    await writeWebp(`${BACKEND_CONTENT}/brand/${name}.webp`, sharp(svg), 20_000)
  }
}

async function renderDirectory(
  sourceDirectory: string,
  outputDirectory: string,
  maxBytes: number,
): Promise<void> {
  for (const fileName of await readdir(path.join(import.meta.dirname, sourceDirectory))) {
    const { name, ext } = path.parse(fileName)
    if (ext !== '.svg') continue
    const svg = await readSource(`${sourceDirectory}/${fileName}`)
    await writeWebp(`${outputDirectory}/${name}.webp`, sharp(svg), maxBytes)
  }
}

async function renderStickerPack(packName: string): Promise<void> {
  const sourceDirectory = `stickers/${packName}`
  const outputDirectory = `${BACKEND_CONTENT}/${sourceDirectory}`
  const manifest = await readFile(
    path.join(import.meta.dirname, sourceDirectory, 'pack.json'),
    'utf8',
  )
  const { stickers } = JSON.parse(manifest) as { stickers: { file: string; caption: string }[] }
  for (const [index, { file, caption }] of stickers.entries()) {
    const svg = await readSource(`${sourceDirectory}/${path.parse(file).name}.svg`)
    const png = await composeSticker(svg, caption, index)
    await writeWebp(`${outputDirectory}/${file}`, sharp(png), 36_000)
  }
  const tray = await readSource(`${sourceDirectory}/tray.svg`)
  await writePng(`${outputDirectory}/tray.png`, sharp(tray))
  await writeOutput(`${outputDirectory}/pack.json`, manifest)
}

await renderBrand()
await renderDirectory('illustrations', `${MOBILE_ASSETS}/illustrations`, 20_000)
await renderDirectory('guides', `${BACKEND_CONTENT}/guides/pictures`, 25_000)
await renderStickerPack('adopt')
await renderStickerPack('jom')
