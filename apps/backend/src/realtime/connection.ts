import type { ServerEvent } from '@pulang/shared/contracts/socket'
import { WebSocket } from 'ws'
import { ApiError } from '../lib/api-error'
import type { Actor } from '../services/context'
import type { FrameDispatcher } from './frame-dispatcher'

export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  unauthenticated: 4401,
} as const

const MAX_QUEUED_TASK_COUNT = 16
const MAX_BUFFERED_BYTES = 512 * 1024
const MAX_RATE_LIMITED_FRAME_COUNT = 100
// Revocation is immediate through the event bus; this check ends a session that has expired.
const HEARTBEATS_PER_REAUTHENTICATION = 120

/** One authenticated socket. Its frames are handled one at a time, in the order they arrived. */
export class Connection {
  readonly closed: Promise<void>
  private lastTask: Promise<void> = Promise.resolve()
  private queuedTaskCount = 0
  private rateLimitedFrameCount = 0
  private heartbeatCount = 0
  private isAwaitingPong = false
  private isClosedByServer = false

  constructor(
    private readonly socket: WebSocket,
    private actor: Actor,
    private readonly authenticate: () => Promise<Actor>,
    private readonly dispatcher: FrameDispatcher,
  ) {
    this.closed = new Promise((resolve) => socket.once('close', () => resolve()))
    socket.on('message', (data: Buffer) => this.queueTask(() => this.handleFrame(data.toString())))
    socket.on('pong', () => (this.isAwaitingPong = false))
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    socket.on('error', () => undefined)
  }

  /** A client that does not keep up is dropped; it catches up by sequence number on reconnecting. */
  sendEvent(event: ServerEvent): void {
    if (this.socket.readyState !== WebSocket.OPEN) return
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate()
    else this.socket.send(JSON.stringify(event))
  }

  /** Drops the socket if it has not answered the previous call's ping. */
  checkHeartbeat(): void {
    if (this.isAwaitingPong) return this.socket.terminate()
    this.isAwaitingPong = true
    this.socket.ping()
    this.heartbeatCount += 1
    if (this.heartbeatCount % HEARTBEATS_PER_REAUTHENTICATION === 0) this.reauthenticate()
  }

  /** Later frames wait for the result. A token that cannot be checked also closes the socket. */
  reauthenticate(): void {
    this.queueTask(async () => {
      try {
        this.actor = await this.authenticate()
      } catch (error) {
        const isRefused = error instanceof ApiError
        this.closeSocket(isRefused ? CLOSE_CODES.unauthenticated : CLOSE_CODES.tryAgainLater)
      }
    })
  }

  /** Answers the frames already received, then closes. Resolves once no handler is running. */
  async drain(timeoutMs: number): Promise<void> {
    this.queueTask(() => this.closeSocket(CLOSE_CODES.goingAway))
    const deadline = setTimeout(() => this.socket.terminate(), timeoutMs)
    await Promise.all([this.lastTask, this.closed])
    clearTimeout(deadline)
  }

  private async handleFrame(frame: string): Promise<void> {
    const reply = await this.dispatcher.dispatchFrame(this.actor, frame)
    if (reply) this.sendEvent(reply)

    const isRateLimited = reply?.type === 'error' && reply.code === 'RATE_LIMITED'
    this.rateLimitedFrameCount = isRateLimited ? this.rateLimitedFrameCount + 1 : 0
    if (this.rateLimitedFrameCount >= MAX_RATE_LIMITED_FRAME_COUNT) {
      this.closeSocket(CLOSE_CODES.policyViolation)
    }
  }

  private closeSocket(code: number): void {
    this.isClosedByServer = true
    this.socket.close(code)
  }

  // Pausing passes the backpressure to the client through TCP, which bounds the queue.
  private queueTask(task: () => void | Promise<void>): void {
    this.queuedTaskCount += 1
    if (this.queuedTaskCount >= MAX_QUEUED_TASK_COUNT) this.socket.pause()
    this.lastTask = this.lastTask.then(async () => {
      if (!this.isClosedByServer) await task()
      this.queuedTaskCount -= 1
      if (this.queuedTaskCount === 0 && this.socket.isPaused) this.socket.resume()
    })
  }
}
