import type { LocalNotification } from '@/lib/services';

import { createScheduleWriter } from './scheduleWriter';

function createSchedule(time: string): LocalNotification[] {
  return [{ id: 'brief', title: '', body: '', route: '/brief', trigger: { type: 'daily', time } }];
}

test('an unchanged schedule is written once', async () => {
  const replaceSchedule = jest.fn().mockResolvedValue(undefined);
  const writeSchedule = createScheduleWriter({ replaceSchedule });

  await writeSchedule(createSchedule('07:00'));
  await writeSchedule(createSchedule('07:00'));

  expect(replaceSchedule).toHaveBeenCalledTimes(1);
});

test('of the schedules that arrive during a write only the last is written', async () => {
  const replaceSchedule = jest.fn().mockImplementationOnce(async () => {
    void writeSchedule(createSchedule('08:00'));
    void writeSchedule(createSchedule('09:00'));
  });
  const writeSchedule = createScheduleWriter({ replaceSchedule });

  await writeSchedule(createSchedule('07:00'));

  expect(replaceSchedule.mock.calls).toEqual([
    [createSchedule('07:00')],
    [createSchedule('09:00')],
  ]);
});

test('a schedule whose write failed is written again', async () => {
  const replaceSchedule = jest.fn().mockRejectedValueOnce(new Error('Scheduling failed'));
  const writeSchedule = createScheduleWriter({ replaceSchedule });
  await expect(writeSchedule(createSchedule('07:00'))).rejects.toThrow('Scheduling failed');

  await writeSchedule(createSchedule('07:00'));

  expect(replaceSchedule).toHaveBeenCalledTimes(2);
});
