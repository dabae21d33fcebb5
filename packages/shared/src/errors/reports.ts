export const reportErrors = {
  TIME_IN_FUTURE: { status: 422, message: 'The time an animal was seen cannot be in the future.' },
  REPORT_NOT_OPEN: { status: 409, message: 'This report is no longer open.' },
  SIGHTING_NEEDS_ACCOUNT: { status: 403, message: 'This sighting requires a signed-in account.' },
} as const
