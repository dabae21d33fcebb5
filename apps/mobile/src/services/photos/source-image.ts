import { MAX_PHOTO_EDGE } from '@pulang/shared/rules/photos'

export const JPEG_QUALITY = 0.82

export interface SourceImage {
  uri: string
  fileName?: string | null
  mimeType?: string
  fileSize?: number
}

interface Size {
  width: number
  height: number
}

export function fitWithinMaxEdge({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height))
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}
