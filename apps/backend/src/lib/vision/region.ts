import type { Region } from '@pulang/shared/contracts/assistant'

export const FULL_FRAME: Region = { left: 0, top: 0, width: 1, height: 1 }

export function clampValue(value: number, minimum = 0, maximum = 1): number {
  return Math.min(maximum, Math.max(minimum, value))
}

/** Returns the part of the given rectangle that lies inside the frame. */
export function createRegion(left: number, top: number, right: number, bottom: number): Region {
  return {
    left: clampValue(left),
    top: clampValue(top),
    width: Math.max(0, clampValue(right) - clampValue(left)),
    height: Math.max(0, clampValue(bottom) - clampValue(top)),
  }
}

export function computeArea({ width, height }: Region): number {
  return width * height
}

export function computeCentre({ left, top, width, height }: Region): { x: number; y: number } {
  return { x: left + width / 2, y: top + height / 2 }
}

export function containsPoint({ left, top, width, height }: Region, x: number, y: number): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height
}

/** Scales `region` about its centre. */
export function scaleRegion(region: Region, factor: number): Region {
  const { x, y } = computeCentre(region)
  const halfWidth = (region.width * factor) / 2
  const halfHeight = (region.height * factor) / 2
  return createRegion(x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight)
}

export function encloseRegions(regions: Region[]): Region {
  return createRegion(
    Math.min(...regions.map(({ left }) => left)),
    Math.min(...regions.map(({ top }) => top)),
    Math.max(...regions.map(({ left, width }) => left + width)),
    Math.max(...regions.map(({ top, height }) => top + height)),
  )
}

/** Converts fractions to whole pixels. The result is at least one pixel wide and high. */
export function toPixelRegion(region: Region, size: { width: number; height: number }): Region {
  const left = Math.min(size.width - 1, Math.round(region.left * size.width))
  const top = Math.min(size.height - 1, Math.round(region.top * size.height))
  return {
    left,
    top,
    width: clampValue(Math.round(region.width * size.width), 1, size.width - left),
    height: clampValue(Math.round(region.height * size.height), 1, size.height - top),
  }
}

/** Returns the area that the regions share, as a fraction of the smaller one. */
export function computeOverlap(first: Region, second: Region): number {
  const intersection = createRegion(
    Math.max(first.left, second.left),
    Math.max(first.top, second.top),
    Math.min(first.left + first.width, second.left + second.width),
    Math.min(first.top + first.height, second.top + second.height),
  )
  return computeArea(intersection) / Math.min(computeArea(first), computeArea(second))
}
