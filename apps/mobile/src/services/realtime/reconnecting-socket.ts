import type { ClientEvent, ServerEvent } from '@pulang/shared/contracts/socket'

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000
const HANDSHAKE_TIMEOUT_MS = 15_000
const IDLE_PING_DELAY_MS = 45_000
const REPLY_TIMEOUT_MS = 8000

interface SocketHandlers {
  openSocket: () => WebSocket
  onOpen: () => void
  onEvent: (event: ServerEvent) => void
  /** `wasOpen` is false when the handshake failed. */
  onClose: (wasOpen: boolean) => void
}

/** Keeps one WebSocket open, with exponential backoff and detection of a silently dead connection. */
export class ReconnectingSocket {
  private socket: WebSocket | undefined
  private isOpen = false
  private isAwaitingReply = false
  private failureCount = 0
  /** The one pending deadline: the next attempt, the handshake, the next ping or a reply. */
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly handlers: SocketHandlers) {
    this.connect()
  }

  /** Does nothing unless the socket is open. The server answers every client event. */
  sendEvent(event: ClientEvent): void {
    if (!this.isOpen) return
    this.socket?.send(JSON.stringify(event))
    if (this.isAwaitingReply) return
    this.isAwaitingReply = true
    this.setTimer(REPLY_TIMEOUT_MS, () => this.handleFailure())
  }

  /** Tests an open socket, or skips the rest of the backoff delay. */
  checkConnection(): void {
    if (this.socket) this.sendEvent({ type: 'ping' })
    else this.connect()
  }

  close(): void {
    clearTimeout(this.timer)
    if (this.socket) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null })
      this.socket.close()
    }
    this.socket = undefined
    this.isOpen = false
  }

  private connect(): void {
    this.socket = this.handlers.openSocket()
    this.setTimer(HANDSHAKE_TIMEOUT_MS, () => this.handleFailure())
    this.socket.onclose = () => this.handleFailure()
    this.socket.onopen = () => {
      this.isOpen = true
      this.schedulePing()
      this.handlers.onOpen()
    }
    this.socket.onmessage = ({ data }) => {
      // Reset here rather than on opening, so a server that accepts and then drops is backed off.
      this.failureCount = 0
      this.schedulePing()
      this.handlers.onEvent(JSON.parse(data) as ServerEvent)
    }
  }

  private schedulePing(): void {
    this.isAwaitingReply = false
    this.setTimer(IDLE_PING_DELAY_MS, () => this.sendEvent({ type: 'ping' }))
  }

  private handleFailure(): void {
    const wasOpen = this.isOpen
    this.close()
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS)
    this.failureCount += 1
    // The jitter spreads out the clients of a restarted server.
    this.setTimer(delayMs * (0.5 + Math.random() / 2), () => this.connect())
    this.handlers.onClose(wasOpen)
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(callback, delayMs)
  }
}
