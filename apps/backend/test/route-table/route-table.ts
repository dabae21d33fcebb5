import { ACCOUNT_ROWS } from './areas/accounts'
import { ASSISTANT_ROWS } from './areas/assistant'
import { CHAT_ROWS } from './areas/chat'
import { DIRECTORY_ROWS } from './areas/directory'
import { IMPORT_ROWS } from './areas/imports'
import { LEARN_ROWS } from './areas/learn'
import { LISTING_ROWS } from './areas/listings'
import { PLATFORM_ROWS } from './areas/platform'
import { REPORT_ROWS } from './areas/reports'
import { SHOP_ROWS } from './areas/shop'
import { TRUST_ROWS } from './areas/trust'

/** A valid request for every route, page and socket event, and the status that each caller gets. */
export const ROUTE_TABLE = [
  ...PLATFORM_ROWS,
  ...ACCOUNT_ROWS,
  ...LISTING_ROWS,
  ...CHAT_ROWS,
  ...REPORT_ROWS,
  ...ASSISTANT_ROWS,
  ...DIRECTORY_ROWS,
  ...IMPORT_ROWS,
  ...LEARN_ROWS,
  ...SHOP_ROWS,
  ...TRUST_ROWS,
]
