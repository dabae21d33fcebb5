import { shipmentSchema, type Order } from '@pulang/shared/contracts/orders'
import Truck from 'lucide-react-native/icons/truck'
import { useState, type JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useOrderAction } from '@/hooks/api/use-orders'
import { useZodForm } from '@/hooks/use-zod-form'
import { showToast } from '@/store/overlay-store'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { Carousel } from '../ui/Carousel'
import { ChipGroup } from '../ui/ChipGroup'
import { Column } from '../ui/Layout'
import { Sheet } from '../ui/Sheet'

const COURIER_OPTIONS = ['Pos Laju', 'J&T Express', 'Ninja Van', 'GDEX', 'City-Link'].map(
  (name) => ({ value: name, label: name }),
)

/** The form's state lives outside the sheet, so closing the sheet keeps what was typed. */
export function ShipOrderButton({ order }: { readonly order: Order }): JSX.Element {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const { mutate, isPending } = useOrderAction('shipOrder')
  const { control, handleSubmit } = useZodForm(shipmentSchema, {
    courier: order.courier ?? '',
    trackingNumber: order.trackingNumber ?? '',
  })
  const isShipped = order.status === 'shipped'
  const label = t(isShipped ? 'shop.manageOrders.editTracking' : 'shop.manageOrders.ship')
  const closeSheet = (): void => setIsOpen(false)

  function handleShipped(): void {
    closeSheet()
    showToast(t('shop.manageOrders.shipmentSaved'))
  }
  const saveShipment = handleSubmit((body) =>
    mutate({ params: { id: order.id }, body }, { onSuccess: handleShipped }),
  )

  return (
    <>
      <Button
        variant={isShipped ? 'outline' : 'filled'}
        icon={Truck}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={closeSheet}
        footer={
          <Button
            label={t('shop.manageOrders.confirmShipment')}
            loading={isPending}
            onPress={saveShipment}
          />
        }
      >
        <FormTextField
          control={control}
          name="trackingNumber"
          label={t('shop.order.tracking')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Column gap="xs">
          <FormTextField
            control={control}
            name="courier"
            label={t('shop.manageOrders.courier')}
            autoCapitalize="words"
          />
          <Carousel>
            <Controller
              control={control}
              name="courier"
              render={({ field }) => (
                <ChipGroup
                  label={t('shop.manageOrders.commonCouriers')}
                  options={COURIER_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Carousel>
        </Column>
      </Sheet>
    </>
  )
}
