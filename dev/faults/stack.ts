import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { FakeGoogle } from '../../e2e/support/fakeGoogle';
import { stopProcess, waitForExit } from '../scripts/childProcess';
import { buildDevServer, startDevServer } from '../scripts/devServer';

const HOST = '127.0.0.1';

/** A server process of its own, so that one schedule's crash is no fault in another. */
export type Replica = {
  apiUrl: string;
  /** Kills the process without warning, and resolves when its successor is ready. */
  restart(): Promise<void>;
  stop(): Promise<void>;
};

export type Stack = { google: FakeGoogle; replicas: Replica[]; stop(): Promise<void> };

function createTemporaryDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/daybraid_faults_${randomBytes(6).toString('hex')}`;
  return url.toString();
}

async function startReplica(
  binaryPath: string,
  sharedSettings: Record<string, string>,
): Promise<Replica> {
  const settings = { ...sharedSettings, API_PORT: String(await getPort()) };
  const start = () => startDevServer(binaryPath, { ...settings, PRINT_MAIL: 'false' });
  let server = await start();
  return {
    apiUrl: `http://${HOST}:${settings.API_PORT}`,
    async restart() {
      server.kill('SIGKILL');
      await waitForExit(server);
      server = await start();
    },
    stop: () => stopProcess(server),
  };
}

/** Starts the fake Google and `replicaCount` servers on one temporary database. */
export async function startStack(replicaCount: number): Promise<Stack> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'daybraid-faults-'));
  const binaryPath = process.env.FAULT_SERVER_BINARY ?? path.join(buildDirectory, 'server');
  if (!process.env.FAULT_SERVER_BINARY) await buildDevServer(binaryPath);

  const googlePort = String(await getPort());
  const googleUrl = `http://${HOST}:${googlePort}`;
  const settings = {
    LISTEN_HOST: HOST,
    DATABASE_URL: createTemporaryDatabaseUrl(),
    RELAX_RATE_LIMITS: 'true',
    DEMO_DATA: 'false',
    LOG_LEVEL: 'error',
  };
  // This process is never restarted: it holds Google's data and owns the database.
  const owner = await startReplica(binaryPath, {
    ...settings,
    FAKE_GOOGLE_PORT: googlePort,
    DROP_DATABASE_ON_EXIT: 'true',
  });
  const replicas: Replica[] = [];

  async function stop(): Promise<void> {
    await Promise.all(replicas.map((replica) => replica.stop()));
    await owner.stop();
    await rm(buildDirectory, { recursive: true });
  }

  try {
    while (replicas.length < replicaCount) {
      replicas.push(await startReplica(binaryPath, { ...settings, FAKE_GOOGLE_URL: googleUrl }));
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { google: new FakeGoogle(googleUrl), replicas, stop };
}
