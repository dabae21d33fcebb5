import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { BenefitList } from '@/components/account/BenefitList'
import { LANGUAGE_OPTIONS } from '@/components/form/common-options'
import { LocationSheet } from '@/components/location/LocationSheet'
import { Button } from '@/components/ui/Button'
import { BrandMark, Illustration } from '@/components/ui/Illustration'
import { Column, Row } from '@/components/ui/Layout'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { useLocateDevice } from '@/hooks/use-locate-device'
import { selectLanguage } from '@/services/language'
import { setUserLocation, useLocale } from '@/store/preferences-store'
import { maxWidths, spacing } from '@/theme/tokens'

const BENEFITS = ['adopt', 'reunite', 'care'] as const
const MAX_COMPACT_HEIGHT = 760

/** Choosing a location completes onboarding. */
export function OnboardingScreen(): JSX.Element {
  const { t } = useTranslation()
  const locale = useLocale()
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const openPicker = (): void => setIsPickerOpen(true)
  const { startLocating, isLocating, problem } = useLocateDevice(setUserLocation, openPicker)

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView style={styles.scroller}>
        <Column gap={isCompact ? 'md' : 'xl'} style={styles.section}>
          <Column gap="sm" align="center">
            <Row>
              <BrandMark size={40} />
              <Text variant="headline">Pulang</Text>
            </Row>
            <Illustration name="welcome" width={isCompact ? 132 : 260} />
            <Text variant={isCompact ? 'headline' : 'display'} role="heading" centered>
              {t('account.onboarding.title')}
            </Text>
          </Column>
          <BenefitList benefits={BENEFITS.map((name) => t(`account.onboarding.${name}`))} />
          <SegmentedControl
            label={t('account.language')}
            options={LANGUAGE_OPTIONS}
            value={locale}
            onChange={selectLanguage}
          />
        </Column>
      </ScrollView>
      <Column gap="sm" style={styles.section}>
        <Button
          icon={LocateFixed}
          label={t('common.location.useGps')}
          loading={isLocating}
          onPress={startLocating}
        />
        <Button variant="outline" label={t('common.location.choose')} onPress={openPicker} />
        <Text variant="caption" tone="secondary" centered>
          {t('account.onboarding.locationReason')}
        </Text>
      </Column>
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
  screen: { flex: 1, justifyContent: 'center' },
  // Only the introduction scrolls, so the buttons stay in view on a short screen.
  scroller: { flexGrow: 0 },
  section: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidths.narrow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
})
