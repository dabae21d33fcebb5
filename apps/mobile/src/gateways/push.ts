export interface ReceivedPush {
  title: string
  body: string
  /** The deep-link path to open. */
  path: string
  /** True when the user tapped the notification, including the tap that launched the app. */
  wasOpened: boolean
}

export interface PushGateway {
  /** Asks for permission and returns the device token, or null if the user declines. */
  register(): Promise<string | null>
  /** Returns a function that removes the listener. */
  onReceive(listener: (push: ReceivedPush) => void): () => void
  unregister(): Promise<void>
}
