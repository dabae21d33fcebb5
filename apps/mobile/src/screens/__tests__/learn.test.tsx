import { fireEvent, screen } from '@testing-library/react-native'
import { FIRST_AID_PICTURES, listFirstAidGuides } from '@/lib/first-aid'
import { renderApp, signInAs } from '../../../test/render-app'

test.each([
  ['/learn', 'I found kittens'],
  ['/guides/heatstroke', 'Go to a vet now if'],
  ['/guides/unknown', 'This is no longer here'],
  ['/stickers', 'Jom adopt!'],
])('%s renders for a visitor', async (path, expectedText) => {
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test.each([
  ['/manage/guides', 'Heatstroke'],
  ['/manage/guides/edit', 'Summary'],
  ['/manage/news', 'Where your donations went last year'],
  ['/manage/news/edit', 'Link to the original (optional)'],
  ['/manage/news/feed', 'Add and import'],
])('%s renders for an admin', async (path, expectedText) => {
  await signInAs('admin')
  renderApp(path)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('an article opens from News', async () => {
  renderApp('/news')
  fireEvent.press(await screen.findByText('Where your donations went last year'))
  expect(await screen.findByText('Read at news.example')).toBeOnTheScreen()
})

test('every first-aid guide ships with its picture', () => {
  const pictureNames = listFirstAidGuides('en').map(({ picture }) => picture)
  expect(Object.keys(FIRST_AID_PICTURES).sort()).toEqual(pictureNames.sort())
})
