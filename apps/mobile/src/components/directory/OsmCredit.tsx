import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { openOsmCopyright } from '@/services/place-links'
import { TOUCH_TARGET } from '@/theme/tokens'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** The attribution that OpenStreetMap's licence requires wherever its data is shown. */
export function OsmCredit(): JSX.Element {
  const { t } = useTranslation()
  return (
    <Touchable role="link" onPress={openOsmCopyright} style={styles.target}>
      <Text variant="caption" tone="secondary" centered style={styles.link}>
        {t('directory.osmCredit')}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET },
  link: { textDecorationLine: 'underline' },
})
