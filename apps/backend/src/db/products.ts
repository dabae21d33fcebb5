import type { Product, ProductFields } from '@pulang/shared/contracts/products'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable, Transaction } from './database'
import { buildOlderThanCondition, joinConditions } from './fragments'
import { buildPhotoJson, type PhotoRow } from './photos'

export type ProductRow = Omit<Product, 'imageUrl' | 'photo'> & { photo: PhotoRow }

const SELECT_PRODUCTS = sql`
  SELECT id, name, description, price_sen, donation_sen, stock, photo_id, is_listed, version,
    created_at, ${buildPhotoJson(sql`products.photo_id`)} AS photo
  FROM products`

export function listProducts(
  database: Queryable,
  filter: { includesUnlisted: boolean; ids?: string[] },
  { cursor, rowCount }: PageRange,
): Promise<ProductRow[]> {
  const conditions = joinConditions([
    !filter.includesUnlisted && sql`is_listed`,
    filter.ids && sql`id = ANY(${filter.ids}::uuid[])`,
    buildOlderThanCondition(sql`created_at, id`, cursor),
  ])
  return database.queryRows(
    sql`${SELECT_PRODUCTS} WHERE ${conditions} ORDER BY created_at DESC, id DESC LIMIT ${rowCount}`,
    { prepared: true },
  )
}

export function findProduct(
  database: Queryable,
  productId: string,
): Promise<ProductRow | undefined> {
  return database.queryOptional(sql`${SELECT_PRODUCTS} WHERE id = ${productId}`, { prepared: true })
}

/** Locks in id order, so that transactions with overlapping products cannot deadlock. */
export function lockProducts(
  transaction: Transaction,
  productIds: string[],
): Promise<ProductRow[]> {
  return transaction.queryRows(sql`
    ${SELECT_PRODUCTS} WHERE id = ANY(${productIds}::uuid[]) ORDER BY id FOR NO KEY UPDATE`)
}

export async function insertProduct(
  transaction: Transaction,
  productId: string,
  fields: ProductFields,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO products
      (id, name, description, price_sen, donation_sen, stock, photo_id, is_listed, created_at)
    VALUES (${productId}, ${fields.name}, ${fields.description}, ${fields.priceSen},
      ${fields.donationSen}, ${fields.stock}, ${fields.photoId}, ${fields.isListed}, ${now})`)
}

export async function updateProduct(transaction: Transaction, product: ProductRow): Promise<void> {
  await transaction.execute(sql`
    UPDATE products SET
      name = ${product.name}, description = ${product.description},
      price_sen = ${product.priceSen}, donation_sen = ${product.donationSen},
      stock = ${product.stock}, photo_id = ${product.photoId}, is_listed = ${product.isListed},
      version = version + 1
    WHERE id = ${product.id}`)
}

/** Returns false, and keeps the owner, if a record other than a product also shows the photo. */
export async function clearPhotoOwner(transaction: Transaction, photoId: string): Promise<boolean> {
  const updatedCount = await transaction.execute(sql`
    UPDATE photos SET owner_id = NULL
    WHERE id = ${photoId} AND NOT EXISTS (
      SELECT FROM photo_attachments WHERE photo_id = photos.id AND subject_type <> 'product')`)
  return updatedCount > 0
}

/** Subtracts or restores an order's quantities. Call `lockProducts` first. */
export async function adjustStock(
  transaction: Transaction,
  orderId: string,
  direction: 'hold' | 'release',
): Promise<void> {
  await transaction.execute(sql`
    UPDATE products SET stock = stock + order_items.qty * ${direction === 'hold' ? -1 : 1}
    FROM order_items
    WHERE order_items.order_id = ${orderId} AND products.id = order_items.product_id`)
}
