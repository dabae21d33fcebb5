import type { Shipping } from '@pulang/shared/contracts/orders'

export function formatAddress({ line1, line2, postcode, city, state }: Shipping): string {
  return [line1, line2, `${postcode} ${city}`, state !== city && state].filter(Boolean).join(', ')
}
