import Printer from 'lucide-react-native/icons/printer'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../ui/ListRow'
import { PosterSheet } from './PosterSheet'

export function PosterRow({ reportId }: { readonly reportId: string }): JSX.Element {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon={Printer}
        title={t('reports.poster.title')}
        subtitle={t('reports.poster.subtitle')}
        onPress={() => setIsOpen(true)}
      />
      <PosterSheet reportId={reportId} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}
