import { ms } from 'date-fns/locale/ms'
import type { Language } from '../en'
import { account } from './account'
import { assistant, assistantErrors } from './assistant'
import { chat, chatErrors } from './chat'
import { common, commonErrors } from './common'
import { directory, directoryErrors } from './directory'
import { imports, importErrors } from './imports'
import { learn, learnErrors } from './learn'
import { listingEditor } from './listing-editor'
import { listings, listingErrors } from './listings'
import { manage } from './manage'
import { myPets } from './my-pets'
import { notifications } from './notifications'
import { pets } from './pets'
import { photos } from './photos'
import { reports, reportErrors } from './reports'
import { shop, shopErrors } from './shop'
import { showcase } from './showcase'
import { sync } from './sync'
import { trust, trustErrors } from './trust'

export const malay: Language = {
  dateLocale: ms,
  messages: {
    account,
    assistant,
    chat,
    common,
    directory,
    imports,
    learn,
    listingEditor,
    listings,
    manage,
    myPets,
    notifications,
    pets,
    photos,
    reports,
    shop,
    showcase,
    sync,
    trust,
    errors: {
      ...assistantErrors,
      ...chatErrors,
      ...commonErrors,
      ...directoryErrors,
      ...importErrors,
      ...learnErrors,
      ...listingErrors,
      ...reportErrors,
      ...shopErrors,
      ...trustErrors,
    },
  },
}
