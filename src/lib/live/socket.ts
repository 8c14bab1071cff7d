/** The part of the WebSocket API that live updates use. */
export type LiveSocket = {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
};

export type OpenSocket = (url: string) => LiveSocket;
