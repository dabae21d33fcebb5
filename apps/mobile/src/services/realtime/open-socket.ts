type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket

export function openSocket(url: string, token: string): WebSocket {
  // React Native's constructor has a third parameter, which the DOM's type lacks.
  const headers = { Authorization: `Bearer ${token}` }
  return new (WebSocket as NativeWebSocket)(url, undefined, { headers })
}
