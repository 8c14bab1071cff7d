import type { Schemas } from '@/lib/api/types';

type SocketEvent = { data?: unknown; code?: number };

export type FakeSocket = ReturnType<typeof createFakeSocket>;

/** A socket that stays connecting until a test plays the server's part. */
export function createFakeSocket(url: string) {
  const listeners = new Map<string, (event: SocketEvent) => void>();

  const socket = {
    url,
    sentMessages: [] as unknown[],
    isClosed: false,
    send: (data: string) => void socket.sentMessages.push(JSON.parse(data)),
    close: () => void (socket.isClosed = true),
    addEventListener: (type: string, listener: (event: SocketEvent) => void) =>
      void listeners.set(type, listener),

    emit: (type: 'open' | 'message' | 'close', event: SocketEvent = {}) =>
      listeners.get(type)?.(event),
    receive: (message: Schemas['LiveMessage']): void =>
      socket.emit('message', { data: JSON.stringify(message) }),
    accept(): void {
      socket.emit('open');
      socket.receive({ type: 'ready' });
    },
  };
  return socket;
}
