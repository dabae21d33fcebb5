export const chatErrors = {
  SELF_ENQUIRY: { status: 403, message: 'You cannot enquire about your own listing or report.' },
  RECIPIENT_UNAVAILABLE: { status: 403, message: 'This user cannot be messaged.' },
  ENQUIRIES_CLOSED: { status: 409, message: 'This listing or report no longer takes enquiries.' },
  SAVED_REPLY_LIMIT_REACHED: {
    status: 422,
    message: 'An account can have at most 20 saved replies.',
  },
} as const
