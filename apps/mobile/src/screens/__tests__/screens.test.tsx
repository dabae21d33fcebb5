import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { moderationApi } from '@pulang/shared/contracts/moderation'
import { newsApi } from '@pulang/shared/contracts/news'
import { ordersApi } from '@pulang/shared/contracts/orders'
import { placesApi } from '@pulang/shared/contracts/places'
import { productsApi } from '@pulang/shared/contracts/products'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import { findFocusedRoute } from '@react-navigation/native'
import { screen } from '@testing-library/react-native'
import { createLinkingOptions } from '@/navigation/linking'
import { STACK_ROUTES } from '@/navigation/stack-routes'
import { callApi } from '@/services/api-client'
import { setUserLocation, usePreferencesStore } from '@/store/preferences-store'
import { pressText, renderApp, signInAs } from '../../../test/render-app'

/** For each placeholder in a path: the endpoint that lists its sample, and the sample's predicate. */
const SAMPLES = {
  article: [newsApi.listArticles, ({ title }) => title === 'Where your donations went last year'],
  case: [moderationApi.listQueue, ({ name }) => name === 'Prince'],
  chat: [conversationsApi.listConversations, ({ subject }) => subject.name === 'Momo'],
  chatCase: [moderationApi.listQueue, ({ targetType }) => targetType === 'conversation'],
  listing: [listingsApi.browseListings, ({ name }) => name === 'Oyen'],
  order: [ordersApi.listOwnOrders, ({ number }) => number === 1001],
  paidOrder: [ordersApi.listManagedOrders, ({ status }) => status === 'paid'],
  place: [placesApi.listPlaces, ({ name }) => name === 'Klinik Haiwan Contoh Mesra'],
  product: [productsApi.listProducts, ({ name }) => name === 'Pulang canvas tote'],
  report: [reportsApi.listReports, ({ petName }) => petName === 'Mango'],
  shelter: [moderationApi.listAccounts, ({ displayName }) => displayName === 'Teduh Tails Shelter'],
  showcase: [showcasesApi.listOwnShowcases, ({ name }) => name === 'Kaya'],
}

const SCREENS = [
  ['/', 'visitor', "Who's coming home with you?"],
  ['/unknown/path', 'visitor', 'This is no longer here'],
  ['/sign-in', 'visitor', 'Continue with email or mobile'],
  ['/account', 'admin', 'Sign out'],
  ['/account/profile', 'adopter', 'Your name'],
  ['/account/notifications', 'adopter', 'Push notifications'],
  ['/account/privacy', 'adopter', 'Contact us'],
  ['/account/delete', 'adopter', 'Delete my account'],
  ['/account/pending-deletion', 'adopter', 'Your account will not be deleted.'],

  ['/pets', 'visitor', 'Just adopted'],
  ['/pets/:listing', 'visitor', 'About Oyen'],
  ['/listers/:shelter', 'moderator', 'Teduh Tails Shelter'],
  ['/favourites', 'visitor', 'Sign in to see this'],
  ['/favourites', 'moderator', 'No favourites yet'],
  ['/saved-searches', 'adopter', 'Cat · Selangor'],
  ['/my-pets', 'rescuer', 'Needs a photo'],
  ['/my-pets?status=quiet', 'shelter', 'Yes, still available'],
  ['/pet-editor', 'rescuer', 'Where is the pet?'],
  ['/unsent', 'rescuer', 'Everything is sent'],
  ['/import', 'shelter', 'Download a template'],
  ['/import/photos', 'shelter', 'Choose photos'],

  ['/inbox', 'rescuer', 'Hafiz Osman'],
  ['/chats/:chat', 'rescuer', 'About Kavitha Nair'],
  ['/enquire/listing/:listing', 'moderator', 'Available'],
  ['/inbox/replies', 'rescuer', /who lives with you/],
  ['/inbox/replies/edit', 'rescuer', 'Reply'],
  ['/account/adopter-card', 'rescuer', 'Willing to neuter'],
  ['/account/blocked', 'rescuer', "You haven't blocked anyone"],
  ['/notifications', 'rescuer', 'Kavitha Nair is asking about Momo'],

  ['/lost-found', 'visitor', 'Comot'],
  ['/report?kind=found', 'visitor', 'Where is the animal now?'],
  ['/report/:report', 'owner', 'Save report'],
  ['/reports/:report', 'visitor', 'Message owner'],
  ['/reports/:report', 'owner', 'Mark reunited'],
  ['/reports/:report/checklist', 'owner', 'Call the council pound today'],
  ['/reports/:report/matches', 'owner', 'Taman Bahagia LRT'],
  ['/reports/:report/sightings', 'owner', 'Behind the wet market'],
  ['/reports/:report/sightings/new', 'visitor', 'Sign in to add a photo'],
  ['/account/reports', 'owner', 'Mango'],
  ['/alerts', 'owner', 'Turn on alerts'],

  ['/showcases', 'owner', 'Only you'],
  ['/showcases/:showcase', 'owner', "Kaya's story"],
  ['/showcase-editor/:showcase', 'owner', 'Enhance photo'],
  ['/showcases/adopted/:listing', 'owner', 'This is no longer here'],
  ['/cuteness?petId=:showcase', 'owner', 'Tap a photo to score it'],

  ['/directory', 'visitor', 'Sample Paws Pet Supplies'],
  ['/places/:place', 'visitor', 'Directions'],
  ['/nearest-vet', 'visitor', 'Example 24-Hour Animal Hospital'],
  ['/learn', 'visitor', 'I found kittens'],
  ['/guides/heatstroke', 'visitor', 'Go to a vet now if'],
  ['/guides/unknown', 'visitor', 'This is no longer here'],
  ['/news', 'visitor', 'Where your donations went last year'],
  ['/news/:article', 'visitor', 'Read at news.example'],
  ['/stickers', 'visitor', 'Jom adopt!'],

  ['/shop', 'visitor', 'Pulang canvas tote'],
  ['/products/:product', 'visitor', 'Add to cart'],
  ['/cart', 'visitor', 'Your cart is empty'],
  ['/checkout', 'adopter', 'Your cart is empty'],
  ['/orders', 'adopter', 'Order #1001'],
  ['/orders/:order', 'adopter', 'Order #1001'],

  ['/moderation', 'moderator', 'Prince'],
  ['/moderation/cases/:case', 'moderator', 'Prince'],
  ['/moderation/cases/:chatCase', 'moderator', 'May I come and see Prince?'],
  ['/moderation/accounts', 'moderator', 'Teduh Tails Shelter'],
  ['/moderation/accounts/:shelter', 'moderator', 'Suspend'],
  ['/moderation/audit-log', 'moderator', 'Hidden automatically'],

  ['/manage', 'admin', 'Admins and moderators'],
  ['/manage/places', 'admin', 'Example 24-Hour Animal Hospital'],
  ['/manage/places/edit/:place', 'admin', 'Coordinates'],
  ['/manage/roles', 'admin', 'Mei Ling · Moderator'],
  ['/manage/guides', 'admin', 'Heatstroke'],
  ['/manage/guides/edit', 'admin', 'Summary'],
  ['/manage/news', 'admin', 'Where your donations went last year'],
  ['/manage/news/edit', 'admin', 'Link to the original (optional)'],
  ['/manage/news/feed', 'admin', 'Add and import'],
  ['/manage/products', 'admin', 'Pulang canvas tote'],
  ['/manage/products/edit/:product', 'admin', 'Price (RM)'],
  ['/manage/orders', 'admin', 'Order #1002'],
  ['/manage/orders/:paidOrder', 'admin', 'Ship order'],
] as const

const linking = createLinkingOptions()

async function fillPlaceholder(path: string) {
  const [placeholder, sampleName] = /:(\w+)/.exec(path) ?? []
  if (!placeholder) return path
  const [endpoint, isSample] = SAMPLES[sampleName]
  const result = await callApi(endpoint, { query: { limit: 100 } })
  return path.replace(placeholder, (endpoint.page ? result.data : result).find(isSample).id)
}

function listScreenNames({ screens }): string[] {
  return Object.entries(screens).flatMap(([name, config]) =>
    config.screens ? listScreenNames(config) : name,
  )
}

/** A phone throws on these, whereas the test renderer and a browser draw them. */
function listStringsOutsideText(node): string[] {
  if (typeof node === 'string') return [node]
  if (node.type === 'Text') return []
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(listStringsOutsideText)
}

function findScreenName(path: string) {
  return findFocusedRoute(linking.getStateFromPath(path, linking.config)).name
}

function resetOnboarding() {
  setUserLocation(usePreferencesStore.getInitialState().location)
}

test('the table has a row for every registered screen', () => {
  const testedNames = SCREENS.map(([path]) => findScreenName(path))
  expect(listScreenNames(linking.config).filter((name) => !testedNames.includes(name))).toEqual([])
})

test.each(SCREENS)('%s renders for the %s', async (path, accountName, expectedText) => {
  if (accountName !== 'visitor') await signInAs(accountName)
  // On a first launch, onboarding lies beneath a linked screen. It renders far faster than Home.
  if (STACK_ROUTES.some(([name]) => name === findScreenName(path))) resetOnboarding()
  renderApp(await fillPlaceholder(path))
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0)
  expect(listStringsOutsideText(screen.toJSON())).toEqual([])
})

test('onboarding replaces the tabs until a location is chosen', async () => {
  resetOnboarding()
  renderApp('/')
  await pressText('Choose a state or town')
  await pressText('Selangor')
  expect(await screen.findByText("Who's coming home with you?")).toBeOnTheScreen()
})
