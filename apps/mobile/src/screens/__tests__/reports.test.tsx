import { reportsApi } from '@pulang/shared/contracts/reports'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import '@rnmapbox/maps/setup-jest'
import { MapView } from '@rnmapbox/maps'
import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { MapboxCanvas } from '@/components/map/MapboxCanvas'
import type { MapGateway } from '@/gateways/map'
import { callApi } from '@/services/api-client'
import { LocalMap } from '../../../../../dev/mobile/map/LocalMap'
import { renderApp, signInAs } from '../../../test/render-app'

const MAP_LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } }

async function fetchSampleReportId() {
  const { data } = await callApi(reportsApi.listReports, { query: {} })
  return data.find(({ petName }) => petName === 'Mango').id
}

async function openMap(map: MapGateway) {
  renderApp('/lost-found', { map })
  fireEvent.press(await screen.findByText('Map'))
  fireEvent(await screen.findByTestId('map'), 'layout', MAP_LAYOUT_EVENT)
}

test.each([
  ['/', 'Comot'],
  ['/lost-found', 'Neighbourhood alerts'],
  ['/report?kind=found', 'Where is the animal now?'],
  ['/reports/:id', 'Message owner'],
  ['/reports/:id/sightings/new', 'Sign in to add a photo'],
])('%s renders for a visitor', async (path, expectedText) => {
  renderApp(path.replace(':id', await fetchSampleReportId()))
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test.each([
  ['/account/reports', 'Mango'],
  ['/alerts', 'Turn on alerts'],
  ['/report/:id', 'Save report'],
  ['/reports/:id', 'Mark reunited'],
  ['/reports/:id/checklist', 'Call the council pound today'],
  ['/reports/:id/matches', 'Taman Bahagia LRT'],
  ['/reports/:id/sightings', 'Behind the wet market'],
])('%s renders for the author', async (path, expectedText) => {
  await signInAs('owner')
  renderApp(path.replace(':id', await fetchSampleReportId()))
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('a showcase profile fills in the editor', async () => {
  await signInAs('owner')
  const [showcase] = await callApi(showcasesApi.listOwnShowcases, {})
  renderApp(`/report?showcaseId=${showcase.id}`)
  expect(await screen.findByDisplayValue(showcase.name)).toBeOnTheScreen()
})

test('with no map gateway only the list is offered', async () => {
  renderApp('/lost-found')
  await screen.findByText('Comot')
  expect(screen.queryByText('Map')).toBeNull()
})

test('the stand-in map draws pins without a native map module', async () => {
  await openMap({ Canvas: LocalMap })
  expect(await screen.findByLabelText('Lost cat · Comot · Kampung Baru')).toBeOnTheScreen()
})

test('a Mapbox load error shows the list', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {})
  // The library's own mock lacks this event's constant, and warns about it.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await openMap({ Canvas: MapboxCanvas })
  await screen.findByLabelText('Zoom in')
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapLoadingError')
  expect(await screen.findByText('Comot')).toBeOnTheScreen()
})

test("the system's picker sets the last-seen time", async () => {
  const pickedDate = new Date(2020, 2, 1, 8, 30)
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, pickedDate))
  renderApp('/report?kind=lost')
  fireEvent.press(await screen.findByLabelText(/^Date and time: /))
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate)
    fireEvent.press(screen.getByText('Choose'))
  }
  expect(await screen.findByText('1 Mar 2020, 08:30')).toBeOnTheScreen()
})
