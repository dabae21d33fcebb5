import type { PublicListing } from '@pulang/shared/contracts/listings'

export function EnquireButton(_props: { readonly listing: PublicListing }): null {
  return null
}
