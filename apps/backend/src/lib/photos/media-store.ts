import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { UnavailableError } from '../api-error'

const SHARD_PATTERN = /^[0-9a-f]{2}$/
export const PHOTO_KEY_PATTERN = /^[0-9a-f]{32}$/

/** The files of each photo, in one directory per photo key. */
export class MediaStore {
  private readonly rootDirectory: string

  constructor(rootDirectory: string) {
    this.rootDirectory = path.resolve(rootDirectory)
  }

  // Sharded by key prefix to keep directories small.
  resolveDirectory(key: string): string {
    return path.join(this.rootDirectory, key.slice(0, 2), key)
  }

  hasFile(key: string, fileName: string): boolean {
    return existsSync(path.join(this.resolveDirectory(key), fileName))
  }

  readFile(key: string, fileName: string): Promise<Buffer> {
    return readFile(path.join(this.resolveDirectory(key), fileName))
  }

  /** Writes through a rename, so a concurrent reader never receives a partial file. */
  async writeFile(key: string, fileName: string, content: Buffer): Promise<void> {
    const directory = this.resolveDirectory(key)
    const temporaryPath = path.join(directory, `${randomUUID()}.tmp`)
    try {
      await mkdir(directory, { recursive: true })
      await writeFile(temporaryPath, content, { flush: true })
      await rename(temporaryPath, path.join(directory, fileName))
    } catch (error) {
      throw new UnavailableError('media directory', error)
    }
  }

  deleteFiles(key: string): Promise<void> {
    return rm(this.resolveDirectory(key), { recursive: true, force: true })
  }

  async getModifiedTime(key: string): Promise<Date> {
    return (await stat(this.resolveDirectory(key))).mtime
  }

  /** Yields the stored keys, one shard at a time. Entries with any other name are ignored. */
  async *listKeysByShard(): AsyncGenerator<string[]> {
    await mkdir(this.rootDirectory, { recursive: true })
    const shards = (await readdir(this.rootDirectory)).filter((name) => SHARD_PATTERN.test(name))
    for (const shard of shards) {
      const names = await readdir(path.join(this.rootDirectory, shard))
      yield names.filter((name) => PHOTO_KEY_PATTERN.test(name))
    }
  }

  async assertWritable(): Promise<void> {
    const probePath = path.join(this.rootDirectory, `${randomUUID()}.tmp`)
    await mkdir(this.rootDirectory, { recursive: true })
    await writeFile(probePath, 'probe')
    await rm(probePath)
  }
}
