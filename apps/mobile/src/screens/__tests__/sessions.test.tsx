import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { expireSession } from '@/services/session'
import { useSessionStore } from '@/store/session-store'
import { pressLabel, renderApp, signInAs } from '../../../test/render-app'

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Does what a 401 response does, and waits for the Sign-in screen. */
async function rejectToken() {
  await expireSession(useSessionStore.getState().token)
  await screen.findByText(/You were signed out/)
}

function restartApp(path: string) {
  screen.unmount()
  useSessionStore.setState(useSessionStore.getInitialState())
  renderApp(path)
}

function expectFieldValue(label: string, expectedText: string) {
  return waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText))
}

describe('after a 401 in an editor', () => {
  beforeEach(async () => {
    await signInAs('rescuer')
    renderApp('/pet-editor')
    await typeText('Name', 'Comel')
    await rejectToken()
  })

  test('the same account returns to its text', async () => {
    await signInAs('rescuer')
    await pressLabel('Back')
    await expectFieldValue('Name', 'Comel')
  })

  test('another account does not see the text', async () => {
    await signInAs('shelter')
    await pressLabel('Back')
    await expectFieldValue('Name', '')
  })

  test('leaving Sign-in hides the text', async () => {
    await pressLabel('Back')
    await expectFieldValue('Name', '')
  })

  test('a restart hides the text until its account signs in', async () => {
    restartApp('/pet-editor')
    await expectFieldValue('Name', '')
    await signInAs('rescuer')
    restartApp('/pet-editor')
    await expectFieldValue('Name', 'Comel')
  })
})

test('a form without an autosave keeps its text through a 401 and sign-in', async () => {
  await signInAs('rescuer')
  renderApp('/account/profile')
  await typeText('Your name', 'Unsaved')
  await rejectToken()
  await signInAs('rescuer')
  await pressLabel('Back')
  await expectFieldValue('Your name', 'Unsaved')
})
