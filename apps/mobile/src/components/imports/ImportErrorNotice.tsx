import type { FileColumn } from '@pulang/shared/contracts/imports'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import type { ListingImport } from '@/hooks/api/use-listing-import'
import { getErrorCode, RequestError, translateError } from '@/lib/request-error'
import { Notice } from '../ui/Notice'
import { ColumnSheet } from './ColumnSheet'

/** Explains why a file could not be previewed. Unrecognised headers can be mapped from here. */
export function ImportErrorNotice({
  importer,
}: {
  readonly importer: ListingImport
}): JSX.Element | null {
  const { t } = useTranslation()
  const [isMapping, setIsMapping] = useState(false)
  const error = importer.previewError
  if (!error) return null

  const fields = (error instanceof RequestError && error.fields) || {}
  const message = translateError(error)
  if (getErrorCode(error) !== 'TABLE_COLUMNS_MISSING') {
    const { row } = fields
    return (
      <Notice tone="danger" message={row ? t('imports.errorAtRow', { row, message }) : message} />
    )
  }

  const fileColumns = Object.values(fields).map((header): FileColumn => ({
    header,
    example: '',
    column: null,
    isPrivate: false,
  }))
  return (
    <>
      <Notice
        tone="danger"
        message={message}
        action={{ label: t('imports.mapping.open'), onPress: () => setIsMapping(true) }}
      />
      {isMapping && (
        <ColumnSheet
          fileColumns={fileColumns}
          onApply={importer.changeSettings}
          onClose={() => setIsMapping(false)}
        />
      )}
    </>
  )
}
