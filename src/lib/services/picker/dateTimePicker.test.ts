import { createDateTimePicker } from './dateTimePicker';

const unchangedPicker = createDateTimePicker(async ({ value }) => value);

test('a date that the user does not change comes back as it was', async () => {
  const actual = await unchangedPicker.pickDate({ title: 'Due', value: '2027-03-14' });

  expect(actual).toBe('2027-03-14');
});

test('a picked time is a zero-padded 24-hour time', async () => {
  const picker = createDateTimePicker(async () => new Date('2001-01-01T15:05Z'));

  expect(await picker.pickTime({ title: 'Start', value: '09:00' })).toBe('15:05');
});

test('the time picker shows its value in UTC, whatever the zone of the device', async () => {
  const openPicker = jest.fn().mockResolvedValue(null);

  await createDateTimePicker(openPicker).pickTime({ title: 'Start', value: '09:00' });

  expect(openPicker).toHaveBeenCalledWith(
    expect.objectContaining({ value: new Date('2001-01-01T09:00Z'), timeZoneName: 'UTC' }),
  );
});

test('a cancelled picker resolves to null', async () => {
  const picker = createDateTimePicker(async () => null);

  expect(await picker.pickDate({ title: 'Due', value: '2027-01-12' })).toBeNull();
});
