import { createInstant, createTask, TEST_TIME_ZONE } from '../../../dev/testing/itemFactories';
import { createValuesFromItem, createValuesFromParams, switchKind } from './values';

const CONTEXT = {
  now: createInstant('10:20'),
  timeZone: TEST_TIME_ZONE,
  sourceIds: { event: 'calendar', task: 'list' },
};

describe('createValuesFromParams', () => {
  test('an event for today starts at the next quarter hour and lasts an hour', () => {
    expect(createValuesFromParams({}, CONTEXT).schedule).toEqual({
      allDay: false,
      start: { date: '2027-01-12', time: '10:30' },
      end: { date: '2027-01-12', time: '11:30' },
    });
  });

  test('an event for another day starts at 09:00', () => {
    const actual = createValuesFromParams({ date: '2027-01-20' }, CONTEXT);
    expect(actual.schedule.start).toEqual({ date: '2027-01-20', time: '09:00' });
  });

  test('a free gap gives the start and the end', () => {
    const params = { start: String(createInstant('13:00')), end: String(createInstant('13:45')) };
    const { start, end } = createValuesFromParams(params, CONTEXT).schedule;
    expect([start?.time, end?.time]).toEqual(['13:00', '13:45']);
  });

  test('malformed parameters are ignored', () => {
    const actual = createValuesFromParams(
      { kind: 'note', date: '2027-02-31', start: 'soon', end: '-1' },
      CONTEXT,
    );
    expect(actual).toEqual(createValuesFromParams({}, CONTEXT));
  });
});

test('the form holds the markup in a task’s notes as typed', () => {
  const task = createTask('template', { notes: 'Wrap it in <div></div>' });
  expect(createValuesFromItem(task, TEST_TIME_ZONE).notes).toBe('Wrap it in <div></div>');
});

describe('switchKind', () => {
  test('an event moves to the due date that was chosen for the task', () => {
    const values = { ...createValuesFromParams({ kind: 'task' }, CONTEXT), due: '2027-02-01' };
    expect(switchKind(values, 'event', TEST_TIME_ZONE).schedule).toEqual({
      allDay: false,
      start: { date: '2027-02-01', time: '10:30' },
      end: { date: '2027-02-01', time: '11:30' },
    });
  });

  test('a due date from an earlier switch is replaced by the event’s date', () => {
    const values = {
      ...createValuesFromParams({ date: '2027-01-20' }, CONTEXT),
      due: '2027-01-12',
    };
    expect(switchKind(values, 'task', TEST_TIME_ZONE).due).toBe('2027-01-20');
  });

  test('a task is due on the event’s date', () => {
    const values = createValuesFromParams({ date: '2027-01-20' }, CONTEXT);
    expect(switchKind(values, 'task', TEST_TIME_ZONE).due).toBe('2027-01-20');
  });

  test('an event keeps its times after being a task', () => {
    const values = createValuesFromParams({}, CONTEXT);
    const task = switchKind(values, 'task', TEST_TIME_ZONE);
    expect(switchKind(task, 'event', TEST_TIME_ZONE).schedule).toEqual(values.schedule);
  });

  test('a task’s due date becomes an all-day event', () => {
    const values = createValuesFromItem(createTask('rent', { due: '2027-02-01' }), TEST_TIME_ZONE);
    expect(switchKind(values, 'event', TEST_TIME_ZONE).schedule).toMatchObject({
      allDay: true,
      start: { date: '2027-02-01' },
      end: { date: '2027-02-01' },
    });
  });
});
