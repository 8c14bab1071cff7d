import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { inspect } from 'node:util';

import { defineEventRegressions } from './regressions/events';
import { defineFailureRegressions } from './regressions/failures';
import { defineTaskRegressions } from './regressions/tasks';
import { runSchedule, type ScheduleResult } from './simulation';
import { type Stack, startStack } from './stack';
import { generateSchedule } from './steps';

const REPLICA_COUNT = 6;
const PROGRESS_INTERVAL = 100;

function readInteger(variableName: string, defaultValue: number): number {
  const value = Number(process.env[variableName] ?? defaultValue);
  if (!Number.isInteger(value) || value < 1) {
    throw new Error(
      `${variableName} must be a positive integer, not "${process.env[variableName]}"`,
    );
  }
  return value;
}

const firstSeed = readInteger('FAULT_SEED', 1);
const runCount = readInteger('FAULT_RUN_COUNT', 30);

/** Each replica runs one schedule at a time, taking the next seed when it is free. */
async function runSchedules({ google, replicas }: Stack): Promise<ScheduleResult[]> {
  const results: ScheduleResult[] = [];
  const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index).values();
  await Promise.all(
    replicas.map(async (replica) => {
      for (const seed of seeds) {
        const result = await runSchedule(google, replica, generateSchedule(seed)).catch(
          (error: unknown) => ({
            violations: [`threw: ${inspect(error, { depth: 0 })}`],
            editCount: 0,
            failedEditCount: 0,
          }),
        );
        result.violations.forEach((violation) => console.error(`seed ${seed}: ${violation}`));
        results.push(result);
        if (results.length % PROGRESS_INTERVAL === 0) {
          console.log(`${results.length} schedules run`);
        }
      }
    }),
  );
  return results;
}

function defineTests(stack: Stack, results: ScheduleResult[]): void {
  after(() => stack.stop());

  // Faults that users of similar apps reported, which need phone, server and Google together.
  describe('reported faults', { concurrency: 4 }, () => {
    defineEventRegressions(stack);
    defineTaskRegressions(stack);
    defineFailureRegressions(stack);
  });

  test(`phones equal Google and no edit is lost in ${runCount} schedules from seed ${firstSeed}`, (context) => {
    const editCount = results.reduce((sum, result) => sum + result.editCount, 0);
    const failedEditCount = results.reduce((sum, result) => sum + result.failedEditCount, 0);
    context.diagnostic(
      `${editCount} writes and deletes checked, ${failedEditCount} in Sync activity`,
    );
    const failedCount = results.filter((result) => result.violations.length > 0).length;
    assert.equal(
      failedCount,
      0,
      `${failedCount} of ${runCount} schedules failed. Repeat one with FAULT_SEED=<seed> FAULT_RUN_COUNT=1`,
    );
  });
}

async function main(): Promise<void> {
  const stack = await startStack(REPLICA_COUNT);
  // The schedules run before the test runner starts, because its async hooks slow every promise.
  defineTests(stack, await runSchedules(stack));
}

void main();
