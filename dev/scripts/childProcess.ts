import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves to the exit code, or to null when a signal ended the process. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (isRunning(child)) await once(child, 'exit');
  return child.exitCode;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill();
  await waitForExit(child);
}
