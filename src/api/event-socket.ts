import type { EventListener } from '@/services/transport';

const SIGNED_OUT_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a socket to the server open until the returned function is called. */
export function openEventSocket(
  baseUrl: string,
  token: string,
  listener: EventListener,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect(): void {
    socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(token);
    socket.onmessage = (event) => handleMessage(JSON.parse(event.data));
    socket.onclose = (event) => handleClose(event.code);
  }

  function handleMessage(message: { subscribed: true } | { resource: string }): void {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    if ('resource' in message) listener.onChange(message.resource);
    else listener.onConnect();
  }

  function handleClose(code: number): void {
    if (code === SIGNED_OUT_CLOSE_CODE) return listener.onSignOut();
    // The random factor spreads reconnections after a server restart.
    reconnectTimer = setTimeout(connect, reconnectDelayMs * (1 + Math.random()));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  connect();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
