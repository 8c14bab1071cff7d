import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import sirv from 'sirv';

import { startFakeAiServer } from '../../dev/fakeAi/server';
import { stopProcess } from '../../dev/scripts/childProcess';
import { buildDevServer, startDevServer } from '../../dev/scripts/devServer';
import { exportPreview } from '../../dev/scripts/expo';

const HOST = '127.0.0.1';

/** Builds and starts the preview, the server and the stand-ins. Returns the teardown function. */
export default async function startServices(): Promise<() => Promise<void>> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'daybraid-e2e-'));
  const { E2E_PREVIEW_DIRECTORY, E2E_SERVER_BINARY } = process.env;
  const previewDirectory = E2E_PREVIEW_DIRECTORY ?? path.join(buildDirectory, 'preview');
  const serverBinary = E2E_SERVER_BINARY ?? path.join(buildDirectory, 'server');
  if (!E2E_SERVER_BINARY) await buildDevServer(serverBinary);
  if (!E2E_PREVIEW_DIRECTORY) await exportPreview(previewDirectory);

  const previewPort = await getPort();
  const preview = createServer(
    sirv(previewDirectory, { single: true, ignores: false, etag: true }),
  );
  await once(preview.listen(previewPort, HOST), 'listening');

  const fakeAi = await startFakeAiServer(0);
  const apiPort = await getPort();
  const replicaPort = await getPort();
  const googlePort = await getPort();
  const server = await startDevServer(serverBinary, {
    LISTEN_HOST: HOST,
    API_PORT: String(apiPort),
    REPLICA_PORT: String(replicaPort),
    FAKE_GOOGLE_PORT: String(googlePort),
    AI_BASE_URL: fakeAi.baseUrl,
    TEMPORARY_DATABASE: 'true',
    RELAX_RATE_LIMITS: 'true',
    DEMO_DATA: 'false',
    PRINT_MAIL: 'false',
    LOG_LEVEL: 'warn',
  });

  // Playwright's workers inherit these.
  process.env.E2E_PREVIEW_URL = `http://${HOST}:${previewPort}`;
  process.env.E2E_API_URL = `http://${HOST}:${apiPort}`;
  process.env.E2E_REPLICA_URL = `http://${HOST}:${replicaPort}`;
  process.env.E2E_GOOGLE_URL = `http://${HOST}:${googlePort}`;

  return async () => {
    preview.close();
    await Promise.all([stopProcess(server), fakeAi.close()]);
    await rm(buildDirectory, { recursive: true });
  };
}
