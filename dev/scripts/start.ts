// `npm run dev`: the AI stand-in, the Go server with the Google stand-in, and Expo.
import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

import getPort from 'get-port';
import { lanNetwork } from 'lan-network';

import { startFakeAiServer } from '../fakeAi/server';
import { stopProcess, waitForExit } from './childProcess';
import { buildDevServer, ServerExitError, startDevServer } from './devServer';
import { spawnExpo } from './expo';
import { SERVER_DIRECTORY } from './paths';

const SERVER_BINARY = path.join(
  SERVER_DIRECTORY,
  'bin',
  process.platform === 'win32' ? 'dev.exe' : 'dev',
);

const children: ChildProcess[] = [];

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName];
  const port = Number(value ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName}=${value} is not a port number from 1 to 65535.`);
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
    );
  }
  return port;
}

async function runAll(): Promise<number> {
  const apiPort = await readFreePort('API_PORT', 8080);
  const expoPort = await readFreePort('EXPO_PORT', 8081);
  const googlePort = await readFreePort('FAKE_GOOGLE_PORT', 8090);
  const aiPort = await readFreePort('FAKE_AI_PORT', 8091);
  const lanHost = process.env.LAN_HOST ?? (await lanNetwork()).address;

  console.log('Building the server. The first build takes a few minutes.');
  await buildDevServer(SERVER_BINARY);
  const fakeAi = await startFakeAiServer(aiPort);
  const server = await startDevServer(SERVER_BINARY, {
    API_PORT: String(apiPort),
    FAKE_GOOGLE_PORT: String(googlePort),
    ...(process.env.LAN_HOST ? { PUBLIC_HOST: lanHost } : {}),
    AI_BASE_URL: process.env.AI_BASE_URL ?? fakeAi.baseUrl,
  });
  children.push(server);

  console.log(`
Daybraid is starting.

  Phone, on this network   Expo Go: exp://${lanHost}:${expoPort}
                           Development build: http://${lanHost}:${expoPort}
  Browser preview          http://localhost:${expoPort} (one tab, at a phone's size)
  API                      http://localhost:${apiPort}
  Test logins              work@example.com, personal@example.com, empty@example.com

Ctrl-C stops everything.
`);

  children.push(
    spawnExpo(['start', '--port', String(expoPort)], {
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      API_URL: `http://${lanHost}:${apiPort}`,
      EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
    }),
  );
  return (await Promise.race(children.map(waitForExit))) ?? 0;
}

async function stopAll(exitCode: number): Promise<void> {
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

runAll().then(stopAll, (error: Error) => {
  if (!(error instanceof ServerExitError)) console.error(error.message);
  return stopAll(1);
});
