export const sync = {
  status: {
    waiting: 'Waiting to send',
    sending: 'Sending',
    refused: 'Needs attention',
  },
  kinds: {
    listing: 'Adoption listing',
    report: 'Lost & Found report',
    showcase: 'Pet profile',
    favourite: 'Favourite',
  },
  editItem: 'Edit unsent changes to {{title}}',
  discardItem: 'Discard unsent changes to {{title}}',
  discardBody: 'What has not been sent for “{{title}}” will be deleted from this device.',
  refusedToast: '“{{title}}” was not saved. {{reason}}',
  storageFailed: 'This could not be saved on your device. Free up some space and try again.',
  conflict: {
    body: 'This was changed on another device after you started editing. Which version should stay?',
    keepMine: 'Use my version',
    keepTheirs: 'Keep the other',
  },
  restored: {
    body: 'We kept what you entered last time.',
    startOver: 'Start over',
    confirmTitle: 'Start over?',
    confirmBody: 'What you entered and have not saved will be cleared.',
  },
}
