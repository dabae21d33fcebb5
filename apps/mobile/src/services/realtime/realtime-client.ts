import { accountApi } from '@pulang/shared/contracts/account'
import {
  buildSocketUrl,
  type ClientEventFields,
  type ServerEvent,
} from '@pulang/shared/contracts/socket'
import { focusManager } from '@tanstack/react-query'
import pTimeout from 'p-timeout'
import { RequestError } from '@/lib/request-error'
import { getServerUrl } from '@/lib/server-url'
import { useChatActivityStore } from '@/store/chat-store'
import { callApi } from '../api-client'
import { openSocket } from './open-socket'
import { ReconnectingSocket } from './reconnecting-socket'
import { applyServerEvent, refreshLiveData } from './server-events'

// Long enough to detect a dead socket, reconnect and send again.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000

type MessageFields = ClientEventFields<'message.send'> & { id: string }

interface PendingSend {
  fields: MessageFields
  resolve: () => void
  reject: (error: RequestError) => void
}

const pendingSends = new Map<string, PendingSend>()
let activeSocket: ReconnectingSocket | undefined

function handleOpen(): void {
  useChatActivityStore.setState({ isSocketOpen: true })
  for (const { fields } of pendingSends.values()) {
    activeSocket?.sendEvent({ type: 'message.send', ...fields })
  }
  refreshLiveData()
}

function handleEvent(event: ServerEvent): void {
  applyServerEvent(event)
  if (event.type === 'message.new') pendingSends.get(event.message.id)?.resolve()
  if (event.type === 'error' && event.id)
    pendingSends.get(event.id)?.reject(new RequestError(event.code))
}

function handleClose(wasOpen: boolean): void {
  useChatActivityStore.setState({ isSocketOpen: false })
  // WebSocket hides the status of a refused handshake. This request ends the session if it was 401.
  if (!wasOpen) callApi(accountApi.getAccount, {}).catch(() => undefined)
}

/** Keeps the socket of `token` open until the returned function is called. */
export function connectRealtime(token: string): () => void {
  const socket = new ReconnectingSocket({
    openSocket: () => openSocket(buildSocketUrl(getServerUrl()), token),
    onOpen: handleOpen,
    onEvent: handleEvent,
    onClose: handleClose,
  })
  activeSocket = socket
  // The system may have cut the socket while the app was in the background.
  const unsubscribe = focusManager.subscribe((isFocused) => isFocused && socket.checkConnection())

  return () => {
    unsubscribe()
    socket.close()
    activeSocket = undefined
    useChatActivityStore.setState({ isSocketOpen: false })
    for (const { reject } of pendingSends.values()) reject(new RequestError('NETWORK'))
  }
}

/** Resolves once the server has stored the message. Rejects with a RequestError. */
export async function sendSocketMessage(fields: MessageFields): Promise<void> {
  if (!activeSocket) throw new RequestError('NETWORK')
  const acknowledgement = new Promise<void>((resolve, reject) => {
    pendingSends.set(fields.id, { fields, resolve, reject })
  })
  if (useChatActivityStore.getState().isSocketOpen)
    activeSocket.sendEvent({ type: 'message.send', ...fields })
  else activeSocket.checkConnection()

  await pTimeout(acknowledgement, {
    milliseconds: ACKNOWLEDGEMENT_TIMEOUT_MS,
    message: new RequestError('NETWORK'),
  }).finally(() => pendingSends.delete(fields.id))
}
