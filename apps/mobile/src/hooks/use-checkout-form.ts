import { receiptEmailSchema, shippingSchema } from '@pulang/shared/contracts/orders'
import { formatMobileNumber } from '@pulang/shared/rules/contact'
import { useEffect } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { useCurrentUser } from '@/store/session-store'
import { useOwnOrders } from './api/use-orders'
import { useZodForm } from './use-zod-form'

const checkoutSchema = shippingSchema.extend({ receiptEmail: receiptEmailSchema.or(z.literal('')) })

export type CheckoutValues = z.output<typeof checkoutSchema>

/** Starts from the previous order's address, or else from the account's number and state. */
export function useCheckoutForm(): UseFormReturn<CheckoutValues, unknown, CheckoutValues> {
  const user = useCurrentUser()
  const form = useZodForm(checkoutSchema, {
    name: '',
    phone: user?.phoneVerified ? formatMobileNumber(user.authId) : '',
    line1: '',
    line2: '',
    postcode: '',
    city: '',
    state: user?.state ?? undefined,
    receiptEmail: '',
  })
  const { reset } = form
  const { isDirty } = form.formState

  const shipping = useOwnOrders().data?.[0]?.shipping
  useEffect(() => {
    if (!shipping || isDirty) return
    reset({ line2: '', ...shipping, phone: formatMobileNumber(shipping.phone), receiptEmail: '' })
  }, [shipping, isDirty, reset])
  return form
}
