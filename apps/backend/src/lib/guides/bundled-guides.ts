import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { guideTextSchema, type GuideFields, type GuideText } from '@pulang/shared/contracts/guides'
import { GUIDE_CATEGORIES, type GuideCategory } from '@pulang/shared/rules/guides'
import type { Locale } from '@pulang/shared/rules/locale'
import { z } from 'zod'
import { resolveContentPath } from '../../paths'

export const GUIDE_PICTURES_DIRECTORY = resolveContentPath('guides', 'pictures')

export type BundledGuide = Omit<GuideFields, 'isPublished'> & { slug: string }

const indexSchema = z.record(z.enum(GUIDE_CATEGORIES), z.array(z.string()))

/** A source file is a level-1 heading, a summary paragraph, then the body. */
async function readGuideText(slug: string, locale: Locale): Promise<GuideText> {
  const filePath = resolveContentPath('guides', locale, `${slug}.md`)
  const source = await readFile(filePath, 'utf8')
  const [heading = '', summary, ...body] = source.replaceAll('\r\n', '\n').split('\n\n')
  const title = /^# (.+)$/.exec(heading)?.[1]
  const result = guideTextSchema.safeParse({ title, summary, body: body.join('\n\n') })
  if (!result.success)
    throw new Error(`Invalid guide ${filePath}:\n${z.prettifyError(result.error)}`)
  return result.data
}

async function readGuide(slug: string, category: GuideCategory): Promise<BundledGuide> {
  const translations = {
    en: await readGuideText(slug, 'en'),
    ms: await readGuideText(slug, 'ms'),
    zh: await readGuideText(slug, 'zh'),
  }
  return { slug, category, picture: slug, translations }
}

/** Returns the guides that content/guides/index.json lists, in display order. */
export async function readBundledGuides(): Promise<BundledGuide[]> {
  const indexJson = await readFile(resolveContentPath('guides', 'index.json'), 'utf8')
  const index = indexSchema.parse(JSON.parse(indexJson))
  return Promise.all(
    GUIDE_CATEGORIES.flatMap((category) =>
      index[category].map((slug) => readGuide(slug, category)),
    ),
  )
}

export async function listGuidePictures(): Promise<string[]> {
  const fileNames = await readdir(GUIDE_PICTURES_DIRECTORY)
  return fileNames
    .filter((name) => name.endsWith('.webp'))
    .map((name) => path.parse(name).name)
    .sort()
}
