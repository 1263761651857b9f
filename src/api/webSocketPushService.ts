import type { Permission, Unsubscribe } from '../services/common';
import type { PushService } from '../services/push';
import { tokenMessageSchema } from './warningSchemas';

const CONNECT_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 25 seconds. */
const SILENCE_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const INITIAL_RECONNECT_JITTER_MS = 4_000;
const MAX_RECONNECT_JITTER_MS = 60_000;
const MAX_MESSAGE_LENGTH = 1_000_000;

interface PushOptions {
  baseUrl: string;
  notifications: Pick<Permission, 'getPermission'>;
}

interface Connection {
  socket: WebSocket;
  token: Promise<string | null>;
  resolveToken: (token: string | null) => void;
}

function decodeMessage(data: unknown): unknown {
  if (typeof data !== 'string' || data.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Keeps one socket open from `register` to `unregister`. Each connection begins with a token message. */
export function createWebSocketPushService({
  baseUrl,
  notifications,
}: PushOptions): PushService {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/push/stream`;
  const handlers = new Set<(message: unknown) => void>();
  let connection: Connection | null = null;
  let isRegistered = false;
  let failureCount = 0;
  /** The silence timeout while connected, and the reconnect delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect(): Connection {
    const socket = new WebSocket(url);
    let resolveToken: Connection['resolveToken'] = () => {};
    const token = new Promise<string | null>((resolve) => {
      resolveToken = resolve;
    });
    socket.onmessage = (event) => handleMessage(decodeMessage(event.data));
    socket.onclose = reconnectLater;
    restartTimer(reconnectLater, CONNECT_TIMEOUT_MS);
    connection = { socket, token, resolveToken };
    return connection;
  }

  function handleMessage(message: unknown): void {
    restartTimer(reconnectLater, SILENCE_TIMEOUT_MS);
    const token = tokenMessageSchema.safeParse(message).data?.token;
    if (token !== undefined) {
      failureCount = 0;
      connection?.resolveToken(token);
    }
    if (message !== null) {
      handlers.forEach((handler) => handler(message));
    }
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (connection) {
      connection.socket.onmessage = null;
      connection.socket.onclose = null;
      connection.socket.close();
      connection.resolveToken(null);
      connection = null;
    }
  }

  function reconnectLater(): void {
    disconnect();
    // The jitter keeps every phone from reconnecting at once after a server restart.
    const jitterMs = Math.min(
      INITIAL_RECONNECT_JITTER_MS * 2 ** failureCount,
      MAX_RECONNECT_JITTER_MS,
    );
    failureCount += 1;
    restartTimer(connect, MIN_RECONNECT_DELAY_MS + Math.random() * jitterMs);
  }

  return {
    async register(): Promise<string | null> {
      isRegistered = true;
      const permission = await notifications.getPermission();
      if (permission !== 'granted' || !isRegistered) {
        disconnect();
        return null;
      }
      return (connection ?? connect()).token;
    },
    onMessage(handler): Unsubscribe {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister(): Promise<void> {
      isRegistered = false;
      disconnect();
    },
  };
}
