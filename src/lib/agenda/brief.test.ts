import {
  createEvent,
  createInstant,
  createInterval,
  createTask,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../dev/testing/itemFactories';
import { buildBrief, listAccountIntervals, shouldOpenBrief } from './brief';

const now = createInstant('10:20');

describe('buildBrief', () => {
  test("the top 3 are today's highest priorities, without carried-over tasks", () => {
    const tasks = ([0, 1, 2, 3] as const).map((priority) =>
      createTask(`p${priority}`, { priority }),
    );
    const carried = createTask('carried', { due: '2027-01-11', priority: 3 });
    const { topTasks } = buildBrief([...tasks, carried], now, TEST_TIME_ZONE);
    expect(topTasks.map(({ id }) => id)).toEqual(['p3', 'p2', 'p1']);
  });

  test('a task due yesterday is carried over', () => {
    const carried = createTask('carried', { due: '2027-01-11' });
    const { carriedOver } = buildBrief([createTask('today'), carried], now, TEST_TIME_ZONE);
    expect(carriedOver).toEqual([carried]);
  });

  test('an event that began yesterday is not the first event', () => {
    const items = [
      createEvent('overnight', {
        start: createInstant('22:00', '2027-01-11'),
        end: createInstant('02:00'),
      }),
      createEvent('standup', createInterval('09:00', '09:30')),
    ];
    expect(buildBrief(items, now, TEST_TIME_ZONE).firstEvent?.item.id).toBe('standup');
  });

  test('a declined event is not the first event', () => {
    const event = createEvent('Sales demo', createInterval('10:00', '12:00'), {
      reply: 'declined',
    });
    expect(buildBrief([event], now, TEST_TIME_ZONE).firstEvent).toBeNull();
  });

  test.each([
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['18:00', 'evening'],
  ])('%s is in the %s', (time, expected) => {
    expect(buildBrief([], createInstant(time), TEST_TIME_ZONE).dayPeriod).toBe(expected);
  });

  test("an account's bar holds its own events, clipped to the daytime", () => {
    const items = [
      createEvent('early', createInterval('07:00', '09:00')),
      createEvent('late', createInterval('21:00', '22:00')),
      createEvent('other', createInterval('12:00', '13:00'), { accountId: 'personal' }),
    ];
    const { agenda } = buildBrief(items, now, TEST_TIME_ZONE);
    expect(listAccountIntervals(agenda, 'work')).toEqual([createInterval('08:00', '09:00')]);
  });
});

describe('shouldOpenBrief', () => {
  const accounts = [{ addedAt: createInstant('23:00', '2027-01-11') }];
  const settings = { briefEnabled: true, lastBriefShownDate: '2027-01-11' };

  test('it opens from the first minute of a new day', () => {
    expect(shouldOpenBrief(settings, accounts, createInstant('00:00'), TEST_TIME_ZONE)).toBe(true);
  });

  test('it opens once a day', () => {
    const shown = { ...settings, lastBriefShownDate: TEST_DATE };
    expect(shouldOpenBrief(shown, accounts, createInstant('23:59'), TEST_TIME_ZONE)).toBe(false);
  });

  test('it stays closed when switched off', () => {
    expect(
      shouldOpenBrief({ ...settings, briefEnabled: false }, accounts, now, TEST_TIME_ZONE),
    ).toBe(false);
  });

  test('it stays closed on the day the first account is connected', () => {
    expect(
      shouldOpenBrief(settings, [{ addedAt: createInstant('10:19') }], now, TEST_TIME_ZONE),
    ).toBe(false);
  });

  test('it stays closed without an account', () => {
    expect(shouldOpenBrief(settings, [], now, TEST_TIME_ZONE)).toBe(false);
  });
});
