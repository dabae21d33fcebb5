import type { PublicListing } from '@pulang/shared/contracts/listings'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { OpenChatButton } from './OpenChatButton'

export function EnquireButton({ listing }: { readonly listing: PublicListing }): JSX.Element {
  const { t } = useTranslation()
  return <OpenChatButton subjectType="listing" id={listing.id} label={t('chat.enquire')} />
}
