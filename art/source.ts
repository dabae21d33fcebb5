import { readFile } from 'node:fs/promises'
import path from 'node:path'
import type { Expression, Pose } from '../dev/backend/drawings/appearance'
import { drawPaw } from '../dev/backend/drawings/body'
import { drawCatHead } from '../dev/backend/drawings/cat-head'
import { drawDogHead } from '../dev/backend/drawings/dog-head'
import { MASCOTS } from '../dev/backend/drawings/mascots'
import { PALETTE } from '../dev/backend/drawings/palette'
import { drawPet } from '../dev/backend/drawings/pet'
import * as props from '../dev/backend/drawings/props'

const POSES: Pose[] = ['sit', 'wave', 'lie', 'stand', 'play']
const EXPRESSIONS: Expression[] = ['curious', 'happy', 'joyful', 'wink', 'asleep', 'sad']
const HEAD_TILT = -5

/** Maps each id that a source can `<use>` to its markup. */
function createSharedParts(): Map<string, string> {
  const parts = new Map([
    ['heart', props.drawHeart('currentColor')],
    ['sparkle', props.drawSparkle('currentColor')],
    ['paw-print', props.drawPawPrint('currentColor')],
    ['cloud', props.drawCloud('currentColor')],
    ['banana-leaf', props.drawBananaLeaf(PALETTE.leaf)],
    ['hibiscus', props.drawHibiscus(PALETTE.coral)],
    ['potted-plant', props.drawPottedPlant(PALETTE.coral)],
    ['box-back', props.drawBoxBack()],
    ['box-front', props.drawBoxFront()],
    ['bowl', props.drawBowl(PALETTE.teal)],
    ['ball', props.drawBall()],
  ])
  for (const [name, mascot] of Object.entries(MASCOTS)) {
    parts.set(`${name}-paw`, drawPaw(mascot, 0))
    for (const expression of EXPRESSIONS) {
      const headId = `${name}-head-${expression}`
      if (mascot.species === 'cat') parts.set(headId, drawCatHead(mascot, expression))
      if (mascot.species === 'dog') parts.set(headId, drawDogHead(mascot, expression))
      for (const pose of POSES) {
        parts.set(`${name}-${pose}-${expression}`, drawPet(mascot, pose, expression, HEAD_TILT))
      }
    }
  }
  return parts
}

const sharedParts = createSharedParts()
const propsSvg = await readFile(path.join(import.meta.dirname, 'props.svg'), 'utf8')

/** Reads the SVG at `sourcePath`, relative to art/, and appends the definitions that it uses. */
export async function readSource(sourcePath: string): Promise<Buffer> {
  const svg = await readFile(path.join(import.meta.dirname, sourcePath), 'utf8')
  const markup = svg + propsSvg
  const definitions = [...new Set(markup.match(/(?<=href="#)[^"]+/g))].map((id) => {
    const part = sharedParts.get(id)
    if (part) return `<g id="${id}">${part}</g>`
    if (markup.includes(`id="${id}"`)) return ''
    throw new Error(`${sourcePath} references the undefined id "${id}"`)
  })
  return Buffer.from(svg.replace('</svg>', `<defs>${propsSvg}${definitions.join('')}</defs></svg>`))
}
