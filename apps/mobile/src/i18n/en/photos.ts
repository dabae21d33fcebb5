export const photos = {
  photo: 'Photo',
  addOne: 'Add a photo',
  addMany: 'Add photos',
  library: 'Choose from library',
  camera: 'Take a photo',
  cover: 'Cover',
  makeCover: 'Use as cover',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  remove: 'Remove photo',
  uploading: 'Uploading photo',
  retry: 'Retry upload',
  uploadInterrupted: 'A photo did not upload. It is kept, and will be sent when you save.',
  tooMany: 'There was room for only {{limit}} more.',
  importFailed:
    '{{name}} could not be added. Use a JPEG, PNG or HEIC photo, and check that storage is not full.',
  cameraUnavailable: 'The camera could not be opened. Choose a photo from your library instead.',
}
