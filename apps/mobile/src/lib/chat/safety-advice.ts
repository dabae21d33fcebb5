import type { Enquiry } from '@pulang/shared/contracts/conversations'

type AdvisedRole = 'adopter' | 'petOwner' | 'finder'

/** Returns whose safety advice applies to the user in `chat`; null if none does. */
export function getAdvisedRole(
  chat: Pick<Enquiry, 'subjectType' | 'subject' | 'isOwner'>,
): AdvisedRole | null {
  const { subjectType, subject, isOwner: isAuthor } = chat
  if (subjectType === 'listing') return isAuthor ? null : 'adopter'
  if (subject.status === 'lost') return isAuthor ? 'petOwner' : 'finder'
  if (subject.status === 'found') return isAuthor ? 'finder' : 'petOwner'
  return null
}
