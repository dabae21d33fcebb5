import { photoSchema } from '@pulang/shared/contracts/photos'
import { productFieldsSchema, type Product } from '@pulang/shared/contracts/products'
import { parseRinggit } from '@pulang/shared/rules/money'
import { z } from 'zod'

const { shape } = productFieldsSchema
const ringgitTextSchema = z.string().transform(parseRinggit)

export const productFormSchema = productFieldsSchema
  .omit({ photoId: true })
  .extend({
    photo: photoSchema.pick({ id: true, key: true, placeholder: true }),
    priceSen: ringgitTextSchema.pipe(shape.priceSen),
    donationSen: ringgitTextSchema.pipe(shape.donationSen),
    stock: z.string().trim().regex(/^\d+$/).transform(Number).pipe(shape.stock),
  })
  .refine(({ donationSen, priceSen }) => donationSen <= priceSen, { path: ['donationSen'] })

export type ProductFormInput = z.input<typeof productFormSchema>
export type ProductFormOutput = z.output<typeof productFormSchema>

function formatRinggitInput(sen: number): string {
  return (sen / 100).toFixed(2)
}

export function toProductFormValues(product: Product | undefined): Partial<ProductFormInput> {
  if (!product)
    return { name: '', description: '', priceSen: '', donationSen: '', stock: '', isListed: true }
  return {
    photo: { id: product.photoId, ...product.photo },
    name: product.name,
    description: product.description,
    priceSen: formatRinggitInput(product.priceSen),
    donationSen: formatRinggitInput(product.donationSen),
    stock: String(product.stock),
    isListed: product.isListed,
  }
}
