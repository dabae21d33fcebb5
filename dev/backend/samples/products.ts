import { ordersApi, type Order, type Shipping } from '@pulang/shared/contracts/orders'
import { productsApi, type Product, type ProductFields } from '@pulang/shared/contracts/products'
import type { ApiClient } from '../api-client'
import { renderProductPicture, type ProductPictureKind } from '../drawings/product-picture'
import { uploadPicture, type SampleContext } from './sample-context'

type SampleProduct = Omit<ProductFields, 'photoId' | 'isListed'> & { picture: ProductPictureKind }

// The shop lists the newest product first, so it shows these in reverse.
const SAMPLE_PRODUCTS: SampleProduct[] = [
  {
    picture: 'calendar',
    name: 'Rescue stories calendar',
    priceSen: 2500,
    donationSen: 1500,
    stock: 0,
    description:
      'Twelve strays who found a home, with Malaysian public and school holidays marked.',
  },
  {
    picture: 'food',
    name: 'Puppy kibble, 2 kg',
    priceSen: 4290,
    donationSen: 800,
    stock: 30,
    description: 'Chicken and rice for puppies up to a year old, in a resealable bag.',
  },
  {
    picture: 'pin',
    name: 'Enamel pin',
    priceSen: 1200,
    donationSen: 700,
    stock: 80,
    description: 'A 3 cm hard enamel pin for a lanyard, a tudung or a school bag.',
  },
  {
    picture: 'bowl',
    name: 'Non-slip food bowl',
    priceSen: 2290,
    donationSen: 700,
    stock: 24,
    description: 'Wide and shallow, so that whiskers stay clear of the rim. Holds 350 ml.',
  },
  {
    picture: 'collar',
    name: 'Collar with name tag',
    priceSen: 1890,
    donationSen: 600,
    stock: 3,
    description: 'A phone number on a collar is the quickest way home. Adjusts from 20 to 32 cm.',
  },
  {
    picture: 'mug',
    name: 'Morning kopi mug',
    priceSen: 2800,
    donationSen: 1000,
    stock: 36,
    description: 'A 350 ml ceramic mug that is safe in the microwave and the dishwasher.',
  },
  {
    picture: 'tshirt',
    name: 'Rescuer T-shirt',
    priceSen: 4500,
    donationSen: 1800,
    stock: 40,
    description:
      'Light combed cotton for adoption drives in the sun. One relaxed size, 108 cm chest.',
  },
  {
    picture: 'tote',
    name: 'Pulang canvas tote',
    priceSen: 3500,
    donationSen: 1500,
    stock: 50,
    description:
      'Thick canvas with an inside pocket. It carries a morning at the pasar, or a week of cat food.',
  },
]

export const SAMPLE_SHIPPING: Shipping = {
  name: 'Aina Rahman',
  phone: '+60123456789',
  line1: '12, Jalan Contoh 3',
  postcode: '47300',
  city: 'Petaling Jaya',
  state: 'Selangor',
}

/** Submits the stand-in's payment page, and returns its redirect without following it. */
export function submitPayment(order: Order, outcome: 'approve' | 'decline'): Promise<Response> {
  if (!order.paymentUrl) throw new Error(`Order ${order.id} has no paymentUrl`)
  const body = new URLSearchParams({ outcome })
  return fetch(order.paymentUrl, { method: 'POST', body, redirect: 'manual' })
}

async function buyProducts(buyer: ApiClient, products: Product[]): Promise<Order> {
  const items = products.map(({ id }) => ({ productId: id, qty: 2 }))
  const order = await buyer.call(ordersApi.createOrder, {
    body: { items, shipping: SAMPLE_SHIPPING },
  })
  await submitPayment(order, 'approve')
  return order
}

export async function loadSampleProducts({ clients }: SampleContext): Promise<void> {
  const { admin, adopter } = clients
  const bodies = await Promise.all(
    SAMPLE_PRODUCTS.map(async ({ picture, ...fields }) => {
      const photoId = await uploadPicture(admin, await renderProductPicture(picture))
      return { ...fields, photoId, isListed: true }
    }),
  )
  const products: Product[] = []
  for (const body of bodies) products.push(await admin.call(productsApi.createProduct, { body }))

  const { id } = await buyProducts(adopter, products.slice(-3))
  await admin.call(ordersApi.shipOrder, {
    params: { id },
    body: { courier: 'Kurier Contoh', trackingNumber: 'KC204816325MY' },
  })
  await buyProducts(adopter, products.slice(1, 3))
}
