import { fireEvent, screen } from '@testing-library/react-native'
import { renderApp, signInAs } from '../../../test/render-app'

test.each([
  ['/moderation/accounts', 'moderator', 'Teduh Tails Shelter'],
  ['/moderation/audit-log', 'moderator', 'Hidden automatically'],
  ['/account/privacy', 'adopter', 'Contact us'],
  ['/account/delete', 'adopter', 'Delete my account'],
  ['/account/pending-deletion', 'adopter', 'Your account will not be deleted.'],
])('%s renders for the %s', async (path, accountName, expectedText) => {
  await signInAs(accountName)
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test("the queue leads to a case, and on to the lister's account", async () => {
  await signInAs('moderator')
  renderApp('/moderation')
  fireEvent.press(await screen.findByText('Prince'))
  fireEvent.press(await screen.findByText('Manage'))
  expect(await screen.findByText('Suspend')).toBeOnTheScreen()
})

test('a flagged conversation shows its messages', async () => {
  await signInAs('moderator')
  renderApp('/moderation')
  fireEvent.press(await screen.findByText('Conversation'))
  expect(await screen.findByText('May I come and see Prince?')).toBeOnTheScreen()
})
