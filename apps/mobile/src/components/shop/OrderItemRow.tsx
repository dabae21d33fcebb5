import type { OrderItem } from '@pulang/shared/contracts/orders'
import { formatRinggit } from '@pulang/shared/rules/money'
import type { JSX, PropsWithChildren } from 'react'
import { DonationLabel } from './DonationLabel'
import { ThumbnailRow } from './ThumbnailRow'

export function OrderItemRow({
  item,
  children,
}: PropsWithChildren<{ readonly item: OrderItem }>): JSX.Element {
  const { photo, name, qty, priceSen, donationSen } = item
  return (
    <ThumbnailRow
      photo={photo}
      title={name}
      subtitle={`${qty} × ${formatRinggit(priceSen)}`}
      amountSen={priceSen * qty}
    >
      <DonationLabel donationSen={donationSen * qty} />
      {children}
    </ThumbnailRow>
  )
}
