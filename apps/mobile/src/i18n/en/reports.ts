export const reports = {
  title: 'Lost & Found',
}

export const reportErrors = {
  TIME_IN_FUTURE: 'That time is in the future. Choose when the animal was seen.',
  REPORT_NOT_OPEN: 'This report is no longer open.',
  SIGHTING_NEEDS_ACCOUNT: 'Sign in to send this sighting.',
}
