import { productFieldsSchema, type Product } from '@pulang/shared/contracts/products'
import { parseRinggit } from '@pulang/shared/rules/money'
import { z } from 'zod'
import type { DraftPhoto } from './draft-photo'

const { shape } = productFieldsSchema
const ringgitTextSchema = z.string().transform(parseRinggit)

export const productFormSchema = productFieldsSchema
  .omit({ photoId: true })
  .extend({
    photo: z.custom<DraftPhoto | null>().pipe(z.custom<DraftPhoto>((photo) => photo !== null)),
    priceSen: ringgitTextSchema.pipe(shape.priceSen),
    donationSen: ringgitTextSchema.pipe(shape.donationSen),
    stock: z.string().trim().regex(/^\d+$/).transform(Number).pipe(shape.stock),
  })
  .refine(({ donationSen, priceSen }) => donationSen <= priceSen, { path: ['donationSen'] })

export type ProductFormInput = z.input<typeof productFormSchema>
export type ProductFormOutput = z.output<typeof productFormSchema>

const EMPTY_VALUES: ProductFormInput = {
  photo: null,
  name: '',
  description: '',
  priceSen: '',
  donationSen: '',
  stock: '',
  isListed: true,
}

function formatRinggitInput(sen: number): string {
  return (sen / 100).toFixed(2)
}

export function toProductFormValues(product: Product | undefined): ProductFormInput {
  if (!product) return EMPTY_VALUES
  return {
    photo: product.photo,
    name: product.name,
    description: product.description,
    priceSen: formatRinggitInput(product.priceSen),
    donationSen: formatRinggitInput(product.donationSen),
    stock: String(product.stock),
    isListed: product.isListed,
  }
}
