/** The part of WebSocket that the app uses. */
export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export type CreateSocket = (url: string, token: string) => Socket;

/** React Native's constructor takes handshake headers, which the DOM types do not declare. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const createNativeSocket: CreateSocket = (url, token) =>
  new (WebSocket as NativeWebSocket)(url, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
