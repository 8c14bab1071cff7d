import { ErrorResponse } from '../../../dev/fakeBackend';
import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { createImportEvents } from '../../../dev/testing/importEvents';
import { sendBatch, sendInBatches } from './batches';
import type { ImportEvent, ImportOutcomes } from './types';

async function importAll(batch: ImportEvent[]): Promise<ImportOutcomes> {
  return new Map(batch.map(({ uid }) => [uid, 'imported']));
}

test('a batch holds 25 events at most', async () => {
  const send = jest.fn(importAll);

  await sendInBatches(createImportEvents(60), send);

  expect(send.mock.calls.map(([batch]) => batch.length)).toEqual([25, 25, 10]);
});

test('events with long notes go in smaller batches', async () => {
  const send = jest.fn(importAll);

  await sendInBatches(createImportEvents(3, 'x'.repeat(250_000)), send);

  expect(send.mock.calls.map(([batch]) => batch.length)).toEqual([2, 1]);
});

test('an event without an outcome is sent again after the others', async () => {
  const send = jest.fn(importAll).mockImplementationOnce((batch) => importAll(batch.slice(1)));

  await sendInBatches(createImportEvents(26), send);

  expect(send.mock.lastCall?.[0].map(({ uid }) => uid)).toEqual(['lesson-26', 'lesson-1']);
});

test('an event that exceeds the body limit is rejected', async () => {
  const { planner, backend } = await createConnectedPlanner();
  const [calendar] = await planner.accounts.listSources();
  backend.overrideOnce('POST /imports', () => {
    throw new ErrorResponse(413, 'request_too_large');
  });

  const actual = await sendBatch(planner.api, calendar!, createImportEvents(1));

  expect(actual).toEqual(new Map([['lesson-1', 'rejected']]));
});
