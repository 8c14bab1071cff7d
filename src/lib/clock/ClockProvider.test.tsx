import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/lib/services';

import { createTestDevice } from '../../../dev/testing/testDevice';
import { createTestPlanner } from '../../../dev/testing/testPlanner';
import { ClockProvider, useNow, useToday } from '.';

async function renderClockHook<Value>(useValue: () => Value, now: string) {
  const getTimezone = jest.fn(() => 'America/New_York');
  const device = createTestDevice(await createTestPlanner(), {
    clock: { getNow: () => Date.now(), getTimezone },
  });
  jest.useFakeTimers({ now: new Date(now) });
  const { result } = renderHook(useValue, {
    wrapper: ({ children }) => (
      <ServicesContext value={device.services}>
        <ClockProvider>{children}</ClockProvider>
      </ServicesContext>
    ),
  });
  return { result, device, getTimezone };
}

test('now moves at the start of the next minute', async () => {
  const { result } = await renderClockHook(useNow, '2027-01-12T10:20:45Z');

  act(() => jest.advanceTimersByTime(15_000));

  expect(new Date(result.current).toISOString()).toBe('2027-01-12T10:21:00.000Z');
});

test("today moves at midnight in the phone's zone", async () => {
  const { result } = await renderClockHook(useToday, '2027-01-12T23:59:30-05:00');
  expect(result.current).toBe('2027-01-12');

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2027-01-13');
});

test('today moves on return to the foreground, before any timer has run', async () => {
  const { result, device } = await renderClockHook(useToday, '2027-01-12T22:00:00-05:00');
  device.setForeground(false);
  jest.setSystemTime(new Date('2027-01-13T07:00:00-05:00'));

  act(() => device.setForeground(true));

  expect(result.current).toBe('2027-01-13');
});

test('today follows a change of zone within a minute', async () => {
  const { result, getTimezone } = await renderClockHook(useToday, '2027-01-12T22:00:00-05:00');
  getTimezone.mockReturnValue('Asia/Tokyo');

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-13');
});
