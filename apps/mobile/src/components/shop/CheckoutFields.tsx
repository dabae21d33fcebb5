import type { JSX } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useCapabilities } from '@/hooks/api/use-platform'
import type { CheckoutValues } from '@/hooks/use-checkout-form'
import { useCurrentUser } from '@/store/session-store'
import { FormStateField } from '../form/FormStateField'
import { FormTextField } from '../form/FormTextField'
import { Column, Row } from '../ui/Layout'

interface CheckoutFieldsProps {
  readonly control: Control<CheckoutValues>
}

export function CheckoutFields({ control }: CheckoutFieldsProps): JSX.Element {
  const { t } = useTranslation()
  const isMobileAccount = useCurrentUser()?.phoneVerified
  const canSendMail = useCapabilities().data?.mail
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('shop.checkout.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('shop.checkout.phone')}
        hint={t('shop.checkout.phoneHint')}
        invalidMessage={t('shop.checkout.phoneInvalid')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="line1"
        label={t('shop.checkout.line1')}
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="line2"
        label={t('shop.checkout.line2')}
        autoComplete="address-line2"
        autoCapitalize="words"
      />
      <Row gap="md" align="flex-start">
        <View style={styles.postcode}>
          <FormTextField
            control={control}
            name="postcode"
            label={t('shop.checkout.postcode')}
            invalidMessage={t('shop.checkout.postcodeInvalid')}
            autoComplete="postal-code"
            inputMode="numeric"
          />
        </View>
        <Column fill>
          <FormTextField
            control={control}
            name="city"
            label={t('shop.checkout.city')}
            textContentType="addressCity"
            autoCapitalize="words"
          />
        </Column>
      </Row>
      <FormStateField control={control} name="state" />
      {isMobileAccount && canSendMail && (
        <FormTextField
          control={control}
          name="receiptEmail"
          label={t('shop.checkout.email')}
          hint={t('shop.checkout.emailHint')}
          autoComplete="email"
          autoCapitalize="none"
          inputMode="email"
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  postcode: { width: '36%' },
})
