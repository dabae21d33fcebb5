export const sync = {
  status: {
    waiting: 'Waiting to send',
    sending: 'Sending',
    refused: 'Needs attention',
  },
  kinds: {
    listing: 'Adoption listing',
    report: 'Lost & Found report',
    sighting: 'Sighting',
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
  photosPending: 'Photos are still being added. Try again in a moment.',
  favourite: {
    add: 'Add to favourites',
    remove: 'Remove from favourites',
  },
  banner: {
    waiting: '{{total}} unsent',
    refused_one: '{{count}} item needs attention',
    refused_other: '{{count}} items need attention',
  },
  unsent: {
    title: 'Unsent changes',
    body: 'These are safe on this device. Pulang sends them when it is open and has a signal.',
    sendNow: 'Send now',
    emptyTitle: 'Everything is sent',
    emptyBody: 'What you save without a signal waits here until you are back online.',
  },
  signOut: {
    title: 'Sign out and lose unsent work?',
    body_one: '{{count}} change has not been sent. Signing out deletes it from this device.',
    body_other: '{{count}} changes have not been sent. Signing out deletes them from this device.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
}
