export const directoryErrors = {
  ACCOUNT_NOT_FOUND: { status: 404, message: 'No account has this address.' },
  LAST_ADMIN: { status: 409, message: 'The last admin cannot be removed.' },
  HOURS_UNREADABLE: {
    status: 422,
    message: 'hours must use the opening_hours syntax, such as "Mo-Fr 09:00-18:00; PH off".',
  },
} as const
