import { assistantApi } from '@pulang/shared/contracts/assistant'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import { fireEvent, screen } from '@testing-library/react-native'
import { callApi } from '@/services/api-client'
import { callAiEndpoint } from '@/services/ai-calls'
import { renderApp, signInAs } from '../../../test/render-app'

async function fetchSampleShowcase(petName = 'Kaya') {
  await signInAs('owner')
  const showcases = await callApi(showcasesApi.listOwnShowcases, {})
  return showcases.find(({ name }) => name === petName)
}

test.each([
  ['/showcases', 'Kopi'],
  ['/showcases/:id', "Kaya's story"],
  ['/showcase-editor', 'A best guess is fine.'],
  ['/showcase-editor/:id', 'Enhance photo'],
  ['/showcases/adopted/:id', 'This is no longer here'],
  ['/cuteness?petId=:id', 'Tap a photo to score it'],
])('%s renders', async (path, expectedText) => {
  const { id } = await fetchSampleShowcase()
  renderApp(path.replace(':id', id))
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('the gauge shows the latest score', async () => {
  const [photoId] = (await fetchSampleShowcase('Chelsea')).photoIds
  const { score } = await callAiEndpoint(assistantApi.scoreCuteness, { body: { photoId } })
  renderApp('/cuteness')
  expect(await screen.findByLabelText(`Cuteness score ${score} out of 100`)).toBeOnTheScreen()
})

test('Write with AI gives an editable draft', async () => {
  await signInAs('rescuer')
  renderApp('/pet-editor')
  fireEvent.press(await screen.findByText('Write with AI'))
  fireEvent.changeText(await screen.findByLabelText('Keywords'), 'loves boxes')
  fireEvent.press(screen.getByText('Write a draft'))
  expect(await screen.findByLabelText('Draft')).toHaveDisplayValue(/loves boxes/)
})
