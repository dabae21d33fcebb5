// Metro cannot import Markdown, so the first-aid guides are copied into the app as JSON.
import { writeFile } from 'node:fs/promises'
import { readBundledGuides } from '@pulang/backend/lib/guides/bundled-guides'

const OUTPUT_URL = new URL('../apps/mobile/assets/first-aid.json', import.meta.url)

const guides = (await readBundledGuides()).filter(({ category }) => category === 'first_aid')
await writeFile(OUTPUT_URL, `${JSON.stringify(guides, null, 2)}\n`)
