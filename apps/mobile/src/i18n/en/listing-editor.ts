export const listingEditor = {
  name: 'Name',
  photos: {
    label: 'Photos',
    emptyHint: 'Up to {{limit}}. Daylight and eye level work best.',
    editHint: 'Tap a photo to move or remove it.',
  },
  description: {
    label: 'Description',
    placeholder: 'Where were they found? What are they like? What home would suit them?',
    shortfall_one: '{{count}} more character to publish',
    shortfall_other: '{{count}} more characters to publish',
  },
  summary: {
    point: 'Key point {{position}}',
    placeholder: 'For example, good with children',
    add: 'Add a key point',
  },
  location: {
    title: 'Where is the pet?',
    city: 'Town or area',
    privacy: 'People see the town and a rough distance, never the exact location.',
  },
  aboutTitle: 'About the pet',
  detailsTitle: 'More details, if you know them',
  age: {
    years: 'Age in years',
    months: 'and months',
    hint: 'A guess is fine.',
    notWhole: 'Use whole numbers, such as 1 year and 6 months',
    tooOld: 'At most {{limit}} years',
  },
  breedPlaceholder: 'For example, mixed breed',
  coloursHint: 'Up to {{limit}}. Colours help an owner recognise a lost pet.',
  group: {
    label: 'Number of pets',
    hint: 'List a litter or a bonded pair together.',
  },
  fee: {
    label: 'Adoption fee (RM)',
    hint: 'Leave empty if there is none.',
    invalid: 'Enter an amount up to {{limit}}',
  },
  missing: {
    message: 'Still needed to publish: {{items}}.',
    photo: 'Add at least one photo',
    name: 'Give the pet a name',
    species: 'Choose a species',
    location: 'Choose a state',
  },
  saveDraft: 'Save draft',
  saveChanges: 'Save changes',
  publish: 'Publish',
  done: {
    save: '{{name}} is saved',
    publish: '{{name}} is now listed for adoption',
  },
  notOwner: {
    title: 'This is not your listing',
    body: 'Sign in with the account that listed this pet to edit it.',
  },
}
