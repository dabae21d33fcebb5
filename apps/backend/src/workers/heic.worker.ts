import decode from 'heic-decode'

export interface RgbaImage {
  width: number
  height: number
  data: Uint8ClampedArray
}

export default async function decodeHeic(content: Uint8Array): Promise<RgbaImage> {
  const { width, height, data } = await decode({ buffer: content })
  return { width, height, data }
}
