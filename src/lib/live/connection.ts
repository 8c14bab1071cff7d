import type { Schemas } from '@/lib/api/types';
import type { Timers } from '@/lib/concurrency/timers';

import type { OpenSocket } from './socket';

const READY_TIMEOUT_MS = 15_000;
const CLOSE_CODE_SESSION_INVALID = 4401;

type ConnectionOptions = {
  apiUrl: string;
  sessionToken: string;
  openSocket: OpenSocket;
  timers: Timers;
  onMessage(message: Schemas['LiveMessage']): void;
  /** Called at most once, and not after the returned function. */
  onLost(cause: 'session_invalid' | 'interrupted'): void;
};

/** Returns null for anything but JSON, which a proxy or a captive portal may send. */
function parseMessage(data: unknown): Schemas['LiveMessage'] | null {
  try {
    return JSON.parse(String(data));
  } catch {
    return null;
  }
}

/** Opens and authenticates one socket. Returns the function that closes it. */
export function openConnection(options: ConnectionOptions): () => void {
  const { apiUrl, sessionToken, openSocket, timers, onMessage, onLost } = options;
  const socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
  const cancelReadyTimeout = timers.schedule(() => handleLoss(), READY_TIMEOUT_MS);
  let isClosed = false;

  function close(): void {
    isClosed = true;
    cancelReadyTimeout();
    socket.close();
  }

  function handleLoss(closeCode?: number): void {
    if (isClosed) return;
    close();
    onLost(closeCode === CLOSE_CODE_SESSION_INVALID ? 'session_invalid' : 'interrupted');
  }

  socket.addEventListener('open', () => {
    // On Android, closing a socket that is still connecting has no effect.
    if (isClosed) return socket.close();
    // A token in the URL would reach the logs of proxies.
    socket.send(JSON.stringify({ sessionToken } satisfies Schemas['LiveAuthentication']));
  });
  socket.addEventListener('message', ({ data }) => {
    const message = parseMessage(data);
    if (isClosed || !message) return;
    if (message.type === 'ready') cancelReadyTimeout();
    onMessage(message);
  });
  socket.addEventListener('close', ({ code }) => handleLoss(code));

  return close;
}
