import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import which from 'which';

import { isRunning, stopProcess, waitForExit } from './childProcess';
import { SERVER_DIRECTORY } from './paths';

const READY_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** The server's settings, as environment variables. `server/dev` lists them. */
type ServerSettings = Record<string, string> & { API_PORT: string };

/** Compiles the server's dev main, which includes the Google stand-in, to `binaryPath`. */
export async function buildDevServer(binaryPath: string): Promise<void> {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('Go is not on PATH: install it from https://go.dev/dl');
  }
  const compiler = spawn('go', ['build', '-o', binaryPath, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if ((await waitForExit(compiler)) !== 0) throw new Error('The server did not compile');
}

async function isReady(port: string): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${port}/health/ready`).catch(() => null);
  return response?.ok ?? false;
}

/** The server exited while starting, after printing the cause itself. */
export class ServerExitError extends Error {}

/** Resolves when the server answers requests. */
export async function startDevServer(
  binaryPath: string,
  settings: ServerSettings,
): Promise<ChildProcess> {
  const server = spawn(binaryPath, {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });

  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (!(await isReady(settings.API_PORT))) {
    if (!isRunning(server))
      throw new ServerExitError(`The server exited with code ${server.exitCode}`);
    if (Date.now() > deadline) {
      await stopProcess(server);
      throw new Error(`The server was not ready within ${READY_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return server;
}
