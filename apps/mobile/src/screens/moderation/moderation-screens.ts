// One lazy module, so that the code these screens share stays out of the first web download.
export { AccountSearchScreen } from './AccountSearchScreen'
export { AccountStandingScreen } from './AccountStandingScreen'
export { AuditLogScreen } from './AuditLogScreen'
export { ModerationCaseScreen } from './ModerationCaseScreen'
export { ModerationQueueScreen } from './ModerationQueueScreen'
