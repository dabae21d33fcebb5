// One lazy module, so that the code these screens share stays out of the first web download.
export { DeleteAccountScreen } from './DeleteAccountScreen'
export { PendingDeletionScreen } from './PendingDeletionScreen'
export { PrivacyScreen } from './PrivacyScreen'
