import { openSqlJsDriver } from '../../../dev/sqlJsDriver';
import { createDatabase } from './database';
import { getSettings, updateSettings } from './settingsRepository';

test('a rollback does not erase a concurrent write', async () => {
  const database = createDatabase(await openSqlJsDriver());

  await Promise.allSettled([
    database.write(async (transaction) => {
      await updateSettings(transaction, { briefTime: '06:00' });
      throw new Error('Rolled back');
    }),
    database.write((transaction) => updateSettings(transaction, { appearance: 'dark' })),
  ]);

  expect(await database.read(getSettings)).toMatchObject({
    briefTime: '08:00',
    appearance: 'dark',
  });
});

test('subscribers are not notified of a transaction that was rolled back', async () => {
  const database = createDatabase(await openSqlJsDriver());
  const onCommit = jest.fn();
  database.subscribeToCommits(onCommit);

  const write = database.write(async (transaction) => {
    await updateSettings(transaction, { briefTime: '06:00' });
    throw new Error('Rolled back');
  });

  await expect(write).rejects.toThrow('Rolled back');
  expect(onCommit).not.toHaveBeenCalled();
});
