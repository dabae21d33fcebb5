import { createHash } from 'node:crypto'

/** SVG markup, or nested lists of it. `false` is skipped, for conditional layers. */
export type Layer = string | false | Layer[]

export function joinLayers(...layers: Layer[]): string {
  return layers.map((layer) => (Array.isArray(layer) ? joinLayers(...layer) : layer || '')).join('')
}

export function createSvg(width: number, height: number, ...layers: Layer[]): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${joinLayers(layers)}</svg>`,
  )
}

export function fillPath(pathData: string, colour: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${colour}" fill-opacity="${opacity}"/>`
}

export function strokePath(pathData: string, colour: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`
}

export function fillEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  colour: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${colour}" fill-opacity="${opacity}"/>`
}

export function fillCircle(x: number, y: number, radius: number, colour: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`
}

export function fillRect(
  x: number,
  y: number,
  width: number,
  height: number,
  colour: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${colour}"/>`
}

export function applyTransform(transform: string, ...layers: Layer[]): string {
  return `<g transform="${transform}">${joinLayers(layers)}</g>`
}

/** Draws `layers` together with their reflection across x = 0. */
export function drawMirrored(...layers: Layer[]): string {
  return joinLayers(layers, applyTransform('scale(-1 1)', layers))
}

export function drawRepeated(count: number, drawItem: (index: number) => Layer): string {
  return joinLayers(Array.from({ length: count }, (_, index) => drawItem(index)))
}

/** Fills `outline` and draws `layers` clipped to it. */
export function fillAndClip(outline: string, colour: string, ...layers: Layer[]): string {
  const id = `clip-${createHash('sha1').update(outline).digest('hex').slice(0, 8)}`
  return joinLayers(
    fillPath(outline, colour),
    `<clipPath id="${id}"><path d="${outline}"/></clipPath>`,
    `<g clip-path="url(#${id})">${joinLayers(layers)}</g>`,
  )
}

/** Completes an outline from its right half: absolute cubic curves that start and end on x = 0. */
export function closeSymmetricPath(rightHalf: string): string {
  const points = [...rightHalf.matchAll(/(-?\d+) (-?\d+)/g)]
  const leftHalf = points
    .reverse()
    .slice(1)
    .map(([, x, y]) => `${-Number(x)} ${y}`)
  return `${rightHalf} C${leftHalf.join(' ')}Z`
}
