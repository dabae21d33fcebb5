import { encodeBody } from '@pulang/dev-backend/api-client'
import { SocketClient } from '@pulang/dev-backend/socket-client'
import { API_PREFIX, type Endpoint } from '@pulang/shared/contracts/endpoint'
import { clientEventSchemas } from '@pulang/shared/contracts/socket'
import { ERRORS } from '@pulang/shared/errors/codes'
import type { TableRequest, Transport } from './row'

const CLOSE_CODE_MESSAGE_TOO_BIG = 1009

/** An array becomes a repeated parameter. */
function encodeForm(fields: object = {}) {
  return new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) =>
      [value].flat().map((item): [string, string] => [name, String(item)]),
    ),
  )
}

function createHttpTransport(
  method: string,
  pathPattern: string,
  encodeRequestBody: (request: TableRequest) => RequestInit['body'],
): Transport {
  return {
    name: `${method} ${pathPattern}`,
    async sendRequest({ serverUrl, token }, request) {
      const path = pathPattern.replace(/:(\w+)/g, (_match, name: string) =>
        encodeURIComponent(request.params[name]),
      )
      const response = await fetch(`${serverUrl}${path}?${encodeForm(request.query)}`, {
        method,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        body: request.rawBody ?? encodeRequestBody(request),
        redirect: 'manual',
      })
      return { status: response.status, text: await response.text() }
    },
  }
}

async function sendFrame(socket: SocketClient, frame: string) {
  socket.socket.send(frame)
  try {
    const reply = await socket.waitForEvent(({ type }) =>
      ['message.new', 'pong', 'error'].includes(type),
    )
    return { status: reply.type === 'error' ? ERRORS[reply.code].status : 200 }
  } catch (error) {
    if ((await socket.closed) === CLOSE_CODE_MESSAGE_TOO_BIG) return { status: 413 }
    throw error
  } finally {
    await socket.close()
  }
}

function createSocketTransport(type: string): Transport {
  return {
    name: `SOCKET ${type}`,
    contract: { body: clientEventSchemas[type] },
    sendRequest: (client, { body, rawBody }) =>
      SocketClient.connect(client).then(
        (socket) => sendFrame(socket, rawBody ?? JSON.stringify({ type, ...(body as object) })),
        (refusal: Error) => ({
          status: Number(refusal.message.replace('Unexpected server response: ', '')),
        }),
      ),
  }
}

export function createTransport(route: Endpoint | string): Transport {
  if (typeof route !== 'string') {
    const path = `${API_PREFIX}${route.path}`
    return { ...createHttpTransport(route.method.toUpperCase(), path, encodeBody), contract: route }
  }
  const [method, path] = route.split(' ')
  return method === 'SOCKET'
    ? createSocketTransport(path)
    : createHttpTransport(method, path, ({ body }) => body && encodeForm(body as object))
}
