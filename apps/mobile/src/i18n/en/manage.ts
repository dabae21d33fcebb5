export const manage = {
  sections: {
    content: 'Content',
    shop: 'Shop',
    team: 'Team',
  },
  conflict: {
    title: 'Someone else changed this',
    body: 'It was changed after you opened it. Saving now replaces their version with yours.',
    overwrite: 'Save mine',
  },
  guides: {
    title: 'Guides',
    summary: 'Write and translate the guides in Learn',
  },
  news: {
    title: 'News',
    summary: 'Feeds and articles',
  },
  products: {
    title: 'Products',
    summary: 'Prices, stock and donations',
  },
  orders: {
    title: 'Orders',
    summary: 'Pack, ship and export',
  },
  audit: {
    title: 'Audit log',
    summary: 'Decisions and role changes',
  },
  places: {
    title: 'Places',
    summary: 'Vets and pet stores in the Directory',
    add: 'Add a place',
    edit: 'Edit place',
    emptyBody: 'Add one here. Whoever runs the server can import the whole country at once.',
    type: 'Type',
    name: 'Name',
    phone: 'Phone',
    phoneHint: 'Optional. Put a slash between several numbers.',
    pin: 'Location',
    coordinates: 'Coordinates',
    coordinatesHint: 'Set the pin above, or paste from a maps app: 3.1412, 101.6865',
    address: 'Address',
    city: 'Town',
    hoursHint:
      'Optional. For example: Mo-Fr 09:00-13:00,14:00-18:00; Sa 09:00-13:00; PH off. Write 24/7 if it never closes.',
    delete: 'Delete place',
    deleteTitle: 'Delete this place?',
    deleteBody: 'It leaves the Directory, and later imports will not bring it back.',
  },
  roles: {
    title: 'Roles',
    summary: 'Admins and moderators',
    address: 'Email or mobile number',
    addressHint: 'The one they sign in to Pulang with.',
    role: 'Role',
    add: 'Add to team',
    addTitle: 'Add someone',
    added: '{{name}} is on the team',
    confirmTitle: 'Change the role of {{name}}?',
    names: {
      member: 'Member',
      moderator: 'Moderator',
      admin: 'Admin',
    },
    descriptions: {
      member: 'A member keeps their account, but can no longer moderate or manage.',
      moderator: 'A moderator reviews reported posts, and can hide or restore them.',
      admin: 'An admin moderates, and can change everything in Manage, including roles.',
    },
    actions: {
      member: 'Remove from team',
      moderator: 'Make moderator',
      admin: 'Make admin',
    },
  },
}
