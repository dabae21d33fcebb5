import { randomUUID } from 'node:crypto'
import type { Page } from '@pulang/shared/contracts/endpoint'
import type {
  Product,
  ProductChanges,
  ProductFields,
  ProductQuery,
} from '@pulang/shared/contracts/products'
import { hasRole } from '@pulang/shared/rules/roles'
import type { Queryable, Transaction } from '../db/database'
import { acquireLock } from '../db/locks'
import {
  clearPhotoOwner,
  findProduct,
  insertProduct,
  listProducts,
  lockProducts,
  updateProduct,
  type ProductRow,
} from '../db/products'
import { ApiError, requireFound } from '../lib/api-error'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import { addPhotoUrl } from '../lib/photos/photo-url'
import { hasEffectiveChanges } from '../lib/versioning'
import type { Actor, Context } from './context'
import type { PhotoService } from './photo-service'

function assertDonationWithinPrice({ donationSen, priceSen }: ProductFields): void {
  if (donationSen <= priceSen) return
  throw new ApiError('VALIDATION_FAILED', { fields: { donationSen: 'Expected at most priceSen' } })
}

export class ProductService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
  ) {}

  async listProducts(
    query: ProductQuery,
    { includesUnlisted = false } = {},
  ): Promise<Page<Product>> {
    const filter = { includesUnlisted, ids: query.ids }
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listProducts(this.context.database, filter, range),
      getCursor: (row) => [row.createdAt, row.id],
    })
    return mapPage(page, (row) => this.toProduct(row))
  }

  async getProduct(actor: Actor | undefined, productId: string): Promise<Product> {
    const product = await this.loadProduct(this.context.database, productId)
    if (!product.isListed && !hasRole(actor, 'admin')) throw new ApiError('NOT_FOUND')
    return product
  }

  createProduct(
    actor: Actor,
    { id = randomUUID(), ...fields }: ProductFields & { id?: string },
  ): Promise<Product> {
    const { database, clock } = this.context
    assertDonationWithinPrice(fields)
    return database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `product:${id}`)
      if (!(await findProduct(transaction, id))) {
        await this.transferPhoto(transaction, actor, id, fields.photoId)
        await insertProduct(transaction, id, fields, clock.now())
      }
      return this.loadProduct(transaction, id)
    })
  }

  updateProduct(
    actor: Actor,
    productId: string,
    { baseVersion, baseStock, ...changes }: ProductChanges,
  ): Promise<Product> {
    return this.context.database.runTransaction(async (transaction) => {
      const current = requireFound((await lockProducts(transaction, [productId]))[0])
      const edited = { ...current, ...changes }
      if (changes.stock !== undefined && baseStock !== undefined) {
        edited.stock = Math.max(0, current.stock + changes.stock - baseStock)
      }
      assertDonationWithinPrice(edited)

      if (hasEffectiveChanges(current, edited, { version: current.version, baseVersion })) {
        if (edited.photoId !== current.photoId) {
          await this.transferPhoto(transaction, actor, productId, edited.photoId)
        }
        await updateProduct(transaction, edited)
      }
      return this.loadProduct(transaction, productId)
    })
  }

  /** Takes the photo from its uploader, so that deleting that account does not remove it. */
  private async transferPhoto(
    transaction: Transaction,
    uploader: Actor,
    productId: string,
    photoId: string,
  ): Promise<void> {
    await this.photos.attachPhotos(transaction, {
      ownerId: uploader.id,
      subject: { type: 'product', id: productId },
      photoIds: [photoId],
      visibility: 'public',
    })
    if (await clearPhotoOwner(transaction, photoId)) return
    throw new ApiError('VALIDATION_FAILED', { fields: { photoId: 'Expected an unused photo' } })
  }

  private async loadProduct(database: Queryable, productId: string): Promise<Product> {
    return this.toProduct(requireFound(await findProduct(database, productId)))
  }

  private toProduct(row: ProductRow): Product {
    const photo = addPhotoUrl(this.context.settings.PUBLIC_URL, row.photo)
    return Object.assign({}, row, { photo, imageUrl: photo.url })
  }
}
