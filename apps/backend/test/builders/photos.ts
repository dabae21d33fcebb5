import { readFile } from 'node:fs/promises'
import path from 'node:path'
import type { ApiClient } from '@pulang/dev-backend/api-client'
import { photosApi } from '@pulang/shared/contracts/photos'
import sharp from 'sharp'

export function resolveFixturePath(fileName: string) {
  return path.join(import.meta.dirname, '../fixtures', fileName)
}

export function readFixture(fileName: string) {
  return readFile(resolveFixturePath(fileName))
}

export function createSolidImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } })
}

export async function createPhotoFile(content?: Buffer) {
  const bytes = new Uint8Array(content ?? (await createSolidImage().jpeg().toBuffer()))
  return new File([bytes], 'photo.jpg')
}

export async function uploadPhoto(client: ApiClient, content?: Buffer, body: { id?: string } = {}) {
  const file = await createPhotoFile(content)
  return client.call(photosApi.uploadPhoto, { body, file })
}
