import { act, screen } from '@testing-library/react-native';

import type { SkippedEvent } from '@/lib/calendarImport/types';

import { createNetworkError } from '../../../dev/fakeBackend';
import {
  type ConnectedPlanner,
  createConnectedPlanner,
} from '../../../dev/testing/connectedPlanner';
import { createImportEvents } from '../../../dev/testing/importEvents';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenSteps';

const route = '/settings/import';

function createFilePicker(size: number) {
  return jest.fn().mockResolvedValue({ name: 'lessons.ics', size, formPart: new Blob() });
}

async function renderReview(
  fixture: ConnectedPlanner,
  eventCount: number,
  skippedEvents: SkippedEvent[] = [],
) {
  fixture.backend.overrideOnce('POST /imports/preview', () => ({
    events: createImportEvents(eventCount),
    skippedEvents,
  }));
  const app = await renderApp(fixture, { route, services: { pickFile: createFilePicker(1000) } });
  await pressControl('Choose a file');
  return app;
}

function failNextBatches({ backend }: ConnectedPlanner, count: number): void {
  for (let index = 0; index < count; index += 1) {
    backend.overrideOnce('POST /imports', () => {
      throw createNetworkError();
    });
  }
}

async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

test('a file over 5 MB is refused without an upload', async () => {
  const fixture = await createConnectedPlanner();
  await renderApp(fixture, {
    route,
    services: { pickFile: createFilePicker(5 * 1024 * 1024 + 1) },
  });

  await pressControl('Choose a file');

  expect(screen.getByText(/^This file is larger than 5 MB/)).toBeOnTheScreen();
  expect(fixture.backend.listRequests('POST /imports/preview')).toEqual([]);
});

test('a deselected event is not imported', async () => {
  const fixture = await createConnectedPlanner();
  await renderReview(fixture, 2);

  await pressControl(/Lesson 1/, 'checkbox');
  await pressControl('Import 1 event');

  expect(await fixture.listTitles()).toEqual(['Lesson 2']);
});

test('an event that cannot be imported is listed with its reason beside the others', async () => {
  const skippedEvent = { title: 'School trip', reason: 'This event has no start date.' };

  await renderReview(await createConnectedPlanner(), 2, [skippedEvent]);

  expect(screen.getByText(/^1 event can’t be imported/)).toBeOnTheScreen();
  expect(screen.getByText('This event has no start date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 events' })).toBeEnabled();
});

test('a read-only calendar is not offered', async () => {
  const fixture = await createConnectedPlanner((backend, work) =>
    backend.addSource(work.id, { kind: 'calendar', title: 'Holidays', isWritable: false }),
  );
  await renderReview(fixture, 1);

  await pressControl(/^Add to/);

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('going offline disables the import', async () => {
  const app = await renderReview(await createConnectedPlanner(), 1);

  act(() => app.setConnected(false));

  expect(screen.getByRole('button', { name: 'Import 1 event' })).toBeDisabled();
});

test('a batch is sent again after a network error', async () => {
  const fixture = await createConnectedPlanner();
  await renderReview(fixture, 2);
  failNextBatches(fixture, 1);

  await pressControl('Import 2 events');
  await advanceTime(1000);

  expect(screen.getByText('2 events added')).toBeOnTheScreen();
});

test('a lasting network error pauses the import and names its cause', async () => {
  const fixture = await createConnectedPlanner();
  await renderReview(fixture, 2);
  failNextBatches(fixture, 3);

  await pressControl('Import 2 events');
  await advanceTime(3000);

  expect(screen.getByText('Import paused')).toBeOnTheScreen();
  expect(screen.getByText(/^Daybraid can’t be reached/)).toBeOnTheScreen();
});

test('a paused import continues with the events that are left', async () => {
  const fixture = await createConnectedPlanner();
  await renderReview(fixture, 26);
  fixture.backend.overrideOnce('POST /imports', (_request, respond) => respond());
  failNextBatches(fixture, 3);
  await pressControl('Import 26 events');
  await advanceTime(3000);
  fixture.backend.clearRequests();

  await pressControl('Continue importing');

  expect(fixture.backend.listRequests('POST /imports')).toMatchObject([
    { events: [{ uid: 'lesson-26' }] },
  ]);
  expect(screen.getByText('26 events added')).toBeOnTheScreen();
});

test('Stop sends no further batch', async () => {
  const fixture = await createConnectedPlanner();
  await renderReview(fixture, 26);
  fixture.backend.switches.delayMs = 1000;
  await pressControl('Import 26 events');

  await pressControl('Stop');
  await advanceTime(5000);

  expect(fixture.backend.listItems(fixture.work.calendarId)).toHaveLength(25);
});

test('leaving during an import asks first', async () => {
  const fixture = await createConnectedPlanner();
  const app = await renderReview(fixture, 1);
  fixture.backend.switches.delayMs = 1000;
  jest.mocked(app.services.confirm).mockResolvedValue(false);
  await pressControl('Import 1 event');

  await pressControl('Back');

  expect(app.services.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Stop importing?' }),
  );
  expect(app.getPathname()).toBe(route);
});

test('an account that is signed out mid-import is offered Reconnect', async () => {
  const fixture = await createConnectedPlanner();
  await renderReview(fixture, 1);
  fixture.backend.switches.revokedAccountIds.add(fixture.work.id);

  await pressControl('Import 1 event');

  expect(screen.getByRole('button', { name: 'Reconnect Work' })).toBeOnTheScreen();
});
