import { type ChildProcess, spawn } from 'node:child_process';

import { waitForExit } from './childProcess';
import { DEV_DIRECTORY } from './paths';

/** Runs the Expo CLI, on the dev project by default. It needs no Expo account or server. */
export function spawnExpo(
  args: string[],
  environment: Record<string, string> = {},
  projectDirectory = DEV_DIRECTORY,
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
      ...environment,
    },
  });
}

/** Builds the browser preview as static files. Unminified, so that stack traces stay readable. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  const expo = spawnExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
  if ((await waitForExit(expo)) !== 0) throw new Error('The browser preview did not build');
}
