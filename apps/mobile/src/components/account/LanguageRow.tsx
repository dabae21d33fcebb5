import { LOCALE_NAMES } from '@pulang/shared/rules/locale'
import Languages from 'lucide-react-native/icons/languages'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { selectLanguage } from '@/services/language'
import { useLocale } from '@/store/preferences-store'
import { OptionSheet } from '../form/OptionSheet'
import { LANGUAGE_OPTIONS } from '../form/common-options'
import { ListRow } from '../ui/ListRow'

export function LanguageRow(): JSX.Element {
  const { t } = useTranslation()
  const locale = useLocale()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon={Languages}
        iconTone="neutral"
        title={t('account.language')}
        subtitle={LOCALE_NAMES[locale]}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('account.language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={selectLanguage}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
