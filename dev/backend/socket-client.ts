import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import type { Message } from '@pulang/shared/contracts/conversations'
import {
  buildSocketUrl,
  type ClientEvent,
  type ClientEventFields,
  type ServerEvent,
} from '@pulang/shared/contracts/socket'
import { WebSocket } from 'ws'
import type { ApiClient } from './api-client'

/** Speaks the socket protocol, for samples, tests and benchmarks. */
export class SocketClient extends EventEmitter<{ event: [ServerEvent] }> {
  /** Every event received so far, oldest first. */
  readonly events: ServerEvent[] = []
  /** Resolves to the close code. */
  readonly closed: Promise<number>

  private constructor(readonly socket: WebSocket) {
    super()
    // Each concurrent sendMessage call adds a listener.
    this.setMaxListeners(0)
    this.closed = new Promise((resolve) => socket.once('close', resolve))
    socket.on('message', (data: Buffer) => {
      const event = JSON.parse(data.toString()) as ServerEvent
      this.events.push(event)
      this.emit('event', event)
    })
  }

  /** A refused handshake rejects with "Unexpected server response: STATUS". */
  static async connect({
    serverUrl,
    token,
  }: Pick<ApiClient, 'serverUrl' | 'token'>): Promise<SocketClient> {
    const headers = token ? { Authorization: `Bearer ${token}` } : undefined
    const client = new SocketClient(new WebSocket(buildSocketUrl(serverUrl), { headers }))
    await once(client.socket, 'open')
    return client
  }

  sendEvent(event: ClientEvent): void {
    this.socket.send(JSON.stringify(event))
  }

  /** Resolves to the next event that matches, and rejects if the socket closes first. */
  waitForEvent(isMatch: (event: ServerEvent) => boolean): Promise<ServerEvent> {
    return new Promise((resolve, reject) => {
      const checkEvent = (event: ServerEvent): void => {
        if (!isMatch(event)) return
        this.off('event', checkEvent)
        resolve(event)
      }
      this.on('event', checkEvent)
      void this.closed.then((code) => reject(new Error(`The socket closed with code ${code}`)))
    })
  }

  /** Resolves on the acknowledgement, or rejects with an error that has the event's `code`. */
  async sendMessage({
    id = randomUUID(),
    ...fields
  }: ClientEventFields<'message.send'>): Promise<Message> {
    this.sendEvent({ type: 'message.send', id, ...fields })
    const reply = await this.waitForEvent((event) =>
      event.type === 'message.new'
        ? event.message.id === id
        : event.type === 'error' && event.id === id,
    )
    if (reply.type !== 'message.new') throw Object.assign(new Error(), reply)
    return reply.message
  }

  async close(): Promise<void> {
    this.socket.close()
    await this.closed
  }
}
