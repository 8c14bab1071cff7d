import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDateRange, MINUTE_MS, toInstant } from '@/lib/date';
import type { Item, Task } from '@/lib/model';

import type { FakeGoogle } from '../../e2e/support/fakeGoogle';
import { buildAllDayEvent, buildEvent, buildTask } from '../../e2e/support/googleItems';
import { TIMEZONE } from '../../e2e/support/time';
import { createPhone, type Phone } from './phone';
import type { Stack } from './stack';

type UserOptions = Parameters<FakeGoogle['createUser']>[0];

const EVENTS_PATH = '/calendar/v3/calendars/primary/events';

async function getItem(phone: Phone, title: string): Promise<Item> {
  const matches = (await phone.listItems()).filter((item) => item.title === title);
  assert.equal(matches.length, 1, `Expected one item titled "${title}"`);
  return matches[0] as Item;
}

async function editItem(
  phone: Phone,
  title: string,
  changes: Parameters<Phone['planner']['items']['update']>[1],
): Promise<void> {
  await phone.planner.items.update(await getItem(phone, title), changes);
  await phone.waitUntilIdle();
}

async function listEventStarts(phone: Phone, date: string): Promise<unknown[]> {
  const { events } = await phone.planner.items.listInRange(createDateRange(date, 1), TIMEZONE);
  return events.map(({ time }) => (time.allDay ? time.startDate : time.start));
}

function buildWeeklyEvent(id: string, summary: string) {
  return {
    ...buildEvent(summary, '10:00', '11:00', '2027-02-08'),
    id,
    recurrence: ['RRULE:FREQ=WEEKLY;COUNT=3'],
  };
}

/** Faults that users of similar apps reported, which need phone, server and Google together. */
export function defineRegressionTests({ google, replicas }: Stack): void {
  async function connectUser(options: UserOptions, timeZone?: string) {
    const user = await google.createUser(options);
    const phone = await createPhone(replicas[0]?.apiUrl ?? '', timeZone);
    await phone.connect(user.email);
    await phone.waitUntilIdle();
    return { user, phone, planner: phone.planner };
  }

  test('a due date saved three times in Brisbane does not drift', async () => {
    const { user, phone } = await connectUser(
      { tasks: [buildTask('Renew permit', null)] },
      'Australia/Brisbane',
    );

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      await editItem(phone, 'Renew permit', { due: '2027-02-12' });
      assert.equal((await user.findTask('Renew permit'))?.due, '2027-02-12T00:00:00.000Z');
    }
  });

  test('a task whose response is lost exists once, with its notes', async () => {
    const { user, phone, planner } = await connectUser({});
    const list = (await planner.accounts.listSources()).find(({ kind }) => kind === 'tasklist');
    phone.network.faults.push({ type: 'lostResponse', path: '/ops' });
    await planner.items.create({
      kind: 'task',
      sourceId: list?.id ?? '',
      title: 'Order toner',
      notes: 'black',
      due: null,
    });
    await phone.waitUntilIdle();

    await planner.sync.syncAll();

    assert.deepEqual(
      (await user.listTasks()).map(({ notes }) => notes),
      ['black'],
    );
    assert.equal((await getItem(phone, 'Order toner')).pendingOp, 'none');
  });

  test('an occurrence moved in Google is one row, and the next stays', async () => {
    const { user, phone, planner } = await connectUser({
      events: [buildWeeklyEvent('design', 'Design check')],
    });
    await user.api.patch(
      `${EVENTS_PATH}/design_20270208T150000Z`,
      buildEvent('Design check', '13:00', '14:00', '2027-02-08'),
    );

    await planner.sync.syncAll();

    assert.deepEqual(await listEventStarts(phone, '2027-02-08'), [
      toInstant('2027-02-08', '13:00', TIMEZONE),
    ]);
    assert.deepEqual(await listEventStarts(phone, '2027-02-15'), [
      toInstant('2027-02-15', '10:00', TIMEZONE),
    ]);
  });

  test('a deleted occurrence stays deleted after a full resync, and its series remains', async () => {
    const { user, phone, planner } = await connectUser({
      events: [buildWeeklyEvent('class', 'Spanish class')],
    });
    const { events } = await planner.items.listInRange(createDateRange('2027-02-08', 1), TIMEZONE);
    await planner.items.delete(events[0] as Item);
    await phone.waitUntilIdle();
    await user.control.post('/expire-sync-tokens');

    await planner.sync.syncAll();

    const days = ['2027-02-08', '2027-02-15', '2027-02-22'].map((date) =>
      listEventStarts(phone, date),
    );
    assert.deepEqual(
      (await Promise.all(days)).map((starts) => starts.length),
      [0, 1, 1],
    );
  });

  test('a restored offline rename keeps the notes that changed in Google', async () => {
    const { user, phone, planner } = await connectUser({ tasks: [buildTask('Send quote')] });
    phone.setOnline(false);
    await editItem(phone, 'Send quote', { title: 'Send revised quote' });
    await user.updateTask('Send quote', { notes: 'add freight' });
    phone.setOnline(true);
    await phone.waitUntilIdle();
    const [entry] = await planner.activity.list();
    assert.equal(entry?.status, 'conflicted');

    await planner.activity.restore(entry.id);
    await phone.waitUntilIdle();

    assert.equal((await user.findTask('Send revised quote'))?.notes, 'add freight');
  });

  test('renaming an event keeps its guests, call link and reminder', async () => {
    const event = {
      ...buildEvent('Budget review', '10:00', '11:00'),
      attendees: ['ana', 'ben', 'cy'].map((name) => ({
        email: `${name}@example.com`,
        responseStatus: 'accepted',
      })),
      hangoutLink: 'https://meet.google.com/abc-defg-hij',
      reminders: { overrides: [{ method: 'popup', minutes: 15 }] },
    };
    const { user, phone } = await connectUser({ events: [event] });

    await editItem(phone, 'Budget review', { title: 'Budget sign-off' });

    assert.deepEqual(await user.listPatches(), [{ summary: 'Budget sign-off' }]);
  });

  test("editing a task's notes does not write its due date, which may have a time", async () => {
    const { user, phone } = await connectUser({ tasks: [buildTask('Ring clinic', '2027-02-12')] });

    await editItem(phone, 'Ring clinic', { notes: 'ask for results', due: '2027-02-12' });

    assert.deepEqual(await user.listPatches(), [{ notes: 'ask for results' }]);
  });

  test('grouping a task whose notes have no room for the tag truncates nothing', async () => {
    const notes = 'x'.repeat(8185);
    const { user, phone, planner } = await connectUser({
      tasks: [{ ...buildTask('Essay'), notes }],
    });
    const group = await planner.groups.create({ name: 'Study' });

    await editItem(phone, 'Essay', { groupId: group.id });

    const { groupId, pendingOp } = await getItem(phone, 'Essay');
    assert.deepEqual({ groupId, pendingOp }, { groupId: group.id, pendingOp: 'none' });
    assert.equal((await user.findTask('Essay'))?.notes, notes);
  });

  test("notes past Google's limit are rejected and stay on the phone", async () => {
    const notes = 'x'.repeat(8205);
    const { phone, planner } = await connectUser({ tasks: [buildTask('Essay')] });

    await editItem(phone, 'Essay', { notes });

    const [entry] = await planner.activity.list();
    assert.deepEqual([entry?.reason, entry?.changes], ['too_long', { notes }]);
  });

  test("a task completed in Google's app is completed, and a deleted one is gone", async () => {
    const { user, phone, planner } = await connectUser({
      tasks: [buildTask('File receipts'), buildTask('Return drill')],
    });
    await user.updateTask('File receipts', { status: 'completed', hidden: true });
    await user.deleteTask('Return drill');

    await planner.sync.syncAll();

    const tasks = (await phone.listItems()) as Task[];
    assert.deepEqual(
      tasks.map(({ title, completed }) => [title, completed]),
      [['File receipts', true]],
    );
  });

  test("a repeating task's successor comes from Google only, and once", async () => {
    const { user, phone, planner } = await connectUser({
      tasks: [buildTask('Water ferns', '2027-01-12')],
    });
    await planner.items.setCompleted((await getItem(phone, 'Water ferns')) as Task, true);
    await phone.waitUntilIdle();
    await user.createTask(buildTask('Water ferns', '2027-01-19'));

    await planner.sync.syncAll();

    const tasks = (await phone.listItems()) as Task[];
    assert.deepEqual(await user.listPatches(), [{ status: 'completed' }]);
    assert.deepEqual(
      tasks.map(({ due }) => due),
      ['2027-01-12', '2027-01-19'],
    );
  });

  test('an assigned task is grouped without writing notes', async () => {
    const task = { ...buildTask('Check figures'), assignmentInfo: { surfaceType: 'DOCUMENT' } };
    const { user, phone, planner } = await connectUser({ tasks: [task] });
    const group = await planner.groups.create({ name: 'Budget' });

    await editItem(phone, 'Check figures', { groupId: group.id });

    const { groupId, pendingOp, isAssigned } = (await getItem(phone, 'Check figures')) as Task;
    assert.deepEqual([groupId, pendingOp, isAssigned], [group.id, 'none', true]);
    assert.deepEqual(await user.listPatches(), []);
  });

  test('a revoked account sends its queued edits once after reconnecting', async () => {
    const {
      user: work,
      phone,
      planner,
    } = await connectUser({ isWork: true, tasks: [buildTask('First'), buildTask('Second')] });
    const personal = await google.createUser();
    await phone.connect(personal.email);
    await phone.waitUntilIdle();
    await work.revokeAccess();
    await editItem(phone, 'First', { notes: 'one' });
    await editItem(phone, 'Second', { notes: 'two' });
    await planner.sync.syncAll();
    assert.deepEqual(
      (await planner.accounts.list()).map(({ status }) => status),
      ['needs_reauth', 'active'],
    );

    await phone.connect(work.email);
    await phone.waitUntilIdle();

    assert.deepEqual(
      (await planner.accounts.list()).map(({ status }) => status),
      ['active', 'active'],
    );
    assert.deepEqual(
      new Set(await work.listPatches()),
      new Set([{ notes: 'one' }, { notes: 'two' }]),
    );
  });

  test('a working location is not an event', async () => {
    const location = { ...buildAllDayEvent('Annex'), eventType: 'workingLocation' };

    const { phone } = await connectUser({
      events: [location, buildEvent('Standup', '09:00', '09:30')],
    });

    assert.deepEqual(
      (await phone.listItems()).map(({ title }) => title),
      ['Standup'],
    );
  });

  test('a forbidden edit stops, a rate-limited one is retried, and neither needs reauth', async () => {
    const { user, phone, planner } = await connectUser({
      events: [buildEvent('Own', '09:00', '10:00')],
      otherCalendars: [
        {
          entry: { summary: 'Club fixtures', accessRole: 'reader' },
          events: [buildEvent('Match', '15:00', '17:00')],
        },
      ],
    });
    // The server's own three attempts fail, so that the phone has to retry.
    await user.addFault({ status: 403, reason: 'rateLimitExceeded', method: 'PATCH', count: 3 });
    await editItem(phone, 'Match', { title: 'Final' });
    await editItem(phone, 'Own', { title: 'Renamed' });
    assert.equal(await planner.activity.countPending(), 1);

    phone.clock.advance(MINUTE_MS);
    await phone.waitUntilIdle();

    assert.ok(await user.findEvent('Renamed'));
    assert.deepEqual(
      (await planner.activity.list()).map(({ reason }) => reason),
      ['forbidden'],
    );
    assert.equal((await planner.accounts.list())[0]?.status, 'active');
  });
}
