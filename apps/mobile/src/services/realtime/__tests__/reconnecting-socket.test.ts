import { ReconnectingSocket } from '../reconnecting-socket'

function createClient() {
  const sockets = []
  const client = new ReconnectingSocket({
    openSocket: () => {
      sockets.push({ send: jest.fn(), close: jest.fn() })
      return sockets.at(-1)
    },
    onOpen: jest.fn(),
    onEvent: jest.fn(),
    onClose: jest.fn(),
  })
  return { client, sockets }
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(Math, 'random').mockReturnValue(0)
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

test('the retry delay doubles up to a maximum', () => {
  const { sockets } = createClient()
  const delays = Array.from({ length: 7 }, () => {
    const failureTime = Date.now()
    sockets.at(-1).onclose()
    jest.advanceTimersToNextTimer()
    return Date.now() - failureTime
  })
  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000])
})

test('a socket that does not answer a ping is replaced', () => {
  const { sockets } = createClient()
  sockets[0].onopen()
  jest.advanceTimersByTime(60_000)
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}')
  expect(sockets).toHaveLength(2)
})

test('a socket that answers a ping is kept', () => {
  const { client, sockets } = createClient()
  sockets[0].onopen()
  client.checkConnection()
  sockets[0].onmessage({ data: '{"type":"pong"}' })
  jest.advanceTimersByTime(30_000)
  expect(sockets).toHaveLength(1)
})

test('a closed client does not reconnect', () => {
  const { client, sockets } = createClient()
  sockets[0].onclose()
  client.close()
  jest.runAllTimers()
  expect(sockets).toHaveLength(1)
})
