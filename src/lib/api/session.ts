import { createTaskQueue } from '@/lib/concurrency/taskQueue';

const TOKEN_KEY = 'sessionToken';
const RETIRED_TOKENS_KEY = 'retiredSessionTokens';

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

export type Session = ReturnType<typeof createSession>;

/** Holds the session token. `onExpired` runs when the server refuses the current one. */
export function createSession(storage: SecureStorage, onExpired: () => Promise<void>) {
  const enqueue = createTaskQueue();
  let cachedToken: string | null | undefined;

  async function readToken(): Promise<string | null> {
    if (cachedToken === undefined) cachedToken = await storage.getItem(TOKEN_KEY);
    return cachedToken;
  }

  async function writeToken(token: string | null): Promise<void> {
    await (token === null ? storage.deleteItem(TOKEN_KEY) : storage.setItem(TOKEN_KEY, token));
    cachedToken = token;
  }

  async function readRetiredTokens(): Promise<string[]> {
    return JSON.parse((await storage.getItem(RETIRED_TOKENS_KEY)) ?? '[]');
  }

  function writeRetiredTokens(tokens: string[]): Promise<void> {
    return tokens.length === 0
      ? storage.deleteItem(RETIRED_TOKENS_KEY)
      : storage.setItem(RETIRED_TOKENS_KEY, JSON.stringify(tokens));
  }

  return {
    getToken: () => enqueue(readToken),

    setToken: (token: string) => enqueue(() => writeToken(token)),

    /** A late response to an earlier token must not replace the current one. */
    renewToken: (sentToken: string | null, renewedToken: string) =>
      enqueue(async () => {
        if ((await readToken()) === sentToken) await writeToken(renewedToken);
      }),

    expireToken: (sentToken: string | null) =>
      enqueue(async () => {
        if ((await readToken()) !== sentToken) return;
        await writeToken(null);
        await onExpired();
      }),

    /** Stops using the token, and keeps it only until the server has revoked its session. */
    retireToken: () =>
      enqueue(async () => {
        const token = await readToken();
        if (token === null) return;
        await writeRetiredTokens([...(await readRetiredTokens()), token]);
        await writeToken(null);
      }),

    listRetiredTokens: () => enqueue(readRetiredTokens),

    deleteRetiredToken: (token: string) =>
      enqueue(async () => {
        await writeRetiredTokens((await readRetiredTokens()).filter((other) => other !== token));
      }),
  };
}
