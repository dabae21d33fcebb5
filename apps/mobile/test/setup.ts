jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  openSettings: jest.fn(),
}))

jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  }
})

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto')
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) => crypto.hash('sha256', text, 'base64'),
  }
})

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'pulang' } },
}))

// There is no layout engine here, so lists are given the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 100 }),
  }
})

// ws has the constructor of React Native's WebSocket, and reaches the real server.
globalThis.WebSocket = class extends jest.requireActual('ws') {
  constructor(...parameters) {
    super(...parameters)
    // Unlike React Native, Node throws an error event that has no listener.
    this.on('error', () => undefined)
  }
}

// Timers that outlive the app, such as the query cache's, must not keep Jest's process running.
const startTimer = globalThis.setTimeout
globalThis.setTimeout = (...parameters) => startTimer(...parameters).unref()

// React and the libraries report misuse on the console, so any such output fails the test.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')]
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => message))
  for (const spy of consoleSpies) spy.mockClear()
  expect(messages).toEqual([])
})

// Transforming a module blocks the event loop for long enough that the server closes idle sockets.
jest.requireActual('node:http').globalAgent.keepAlive = false
