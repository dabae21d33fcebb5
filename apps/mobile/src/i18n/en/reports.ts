export const reports = {
  map: {
    title: 'Map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    cluster: '{{total}} pins here',
    near: 'Near {{place}}',
    tapHint: 'Tap the map to move the pin',
    locating: 'Finding you…',
    chooseTown: 'Choose a town',
  },
}

export const reportErrors = {
  TIME_IN_FUTURE: 'That time is in the future. Choose when the animal was seen.',
  REPORT_NOT_OPEN: 'This report is no longer open.',
  SIGHTING_NEEDS_ACCOUNT: 'Sign in to send this sighting.',
}
