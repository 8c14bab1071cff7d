import type { SQLiteStatement } from 'expo-sqlite';

import { createCachingDriver, MAX_STATEMENT_COUNT } from './cachingDriver';

function createDriver() {
  const prepared: string[] = [];
  const finalized: string[] = [];
  const driver = createCachingDriver({
    async prepareAsync(sql) {
      prepared.push(sql);
      return {
        async executeForRawResultAsync(parameters: unknown[]) {
          if (sql === 'invalid') throw new Error('constraint failed');
          return { getAllAsync: async () => [parameters] };
        },
        finalizeAsync: async () => void finalized.push(sql),
      } as unknown as SQLiteStatement;
    },
  });
  return { driver, prepared, finalized };
}

test('a repeated statement is prepared once', async () => {
  const { driver, prepared } = createDriver();
  await driver.execute('select ?', [1]);

  await driver.execute('select ?', [2]);

  expect(prepared).toEqual(['select ?']);
});

test('a repeated statement runs with its new parameters', async () => {
  const { driver } = createDriver();
  await driver.execute('select ?', [1]);

  expect(await driver.execute('select ?', [2])).toEqual([[2]]);
});

test('the least recently used statement is finalized when the cache is full', async () => {
  const { driver, finalized } = createDriver();
  for (let index = 0; index < MAX_STATEMENT_COUNT; index += 1) {
    await driver.execute(`select ${index}`, []);
  }
  await driver.execute('select 0', []);

  await driver.execute('select null', []);

  expect(finalized).toEqual(['select 1']);
});

test('a statement that fails is finalized, and its error is kept', async () => {
  const { driver, finalized } = createDriver();

  await expect(driver.execute('invalid', [])).rejects.toThrow('constraint failed');

  expect(finalized).toEqual(['invalid']);
});
