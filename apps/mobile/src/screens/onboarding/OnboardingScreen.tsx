import CircleCheck from 'lucide-react-native/icons/circle-check'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { LANGUAGE_OPTIONS } from '@/components/form/common-options'
import { LocationSheet } from '@/components/location/LocationSheet'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { BrandMark, Illustration } from '@/components/ui/Illustration'
import { Column, Row } from '@/components/ui/Layout'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { useLocateDevice } from '@/hooks/use-locate-device'
import { selectLanguage } from '@/services/language'
import { setUserLocation, useLocale } from '@/store/preferences-store'
import { maxWidths, spacing } from '@/theme/tokens'

const BENEFITS = ['adopt', 'reunite', 'care'] as const

/** Choosing a location completes onboarding. */
export function OnboardingScreen(): JSX.Element {
  const { t } = useTranslation()
  const locale = useLocale()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const openPicker = (): void => setIsPickerOpen(true)
  const { startLocating, isLocating, problem } = useLocateDevice(setUserLocation, openPicker)

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column align="center">
          <Row>
            <BrandMark size={40} />
            <Text variant="headline">Pulang</Text>
          </Row>
          <Illustration name="welcome" width={240} />
          <Text variant="display" role="heading" centered>
            {t('account.onboarding.title')}
          </Text>
        </Column>
        <Column>
          {BENEFITS.map((benefit) => (
            <Row key={benefit} gap="md">
              <Icon source={CircleCheck} tone="success" />
              <Text>{t(`account.onboarding.${benefit}`)}</Text>
            </Row>
          ))}
        </Column>
        <SegmentedControl
          label={t('account.language')}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={selectLanguage}
        />
        <Column>
          <Button
            icon={LocateFixed}
            label={t('common.location.useGps')}
            loading={isLocating}
            onPress={startLocating}
          />
          <Button variant="outline" label={t('common.location.choose')} onPress={openPicker} />
        </Column>
      </ScrollView>
      <LocationSheet
        visible={isPickerOpen}
        initialProblem={problem}
        onSelect={setUserLocation}
        onClose={() => setIsPickerOpen(false)}
      />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: maxWidths.narrow,
    padding: spacing.xl,
  },
})
