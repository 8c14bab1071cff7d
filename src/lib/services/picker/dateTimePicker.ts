import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { toClockTime } from '@/lib/date';
import type { Weekday } from '@/lib/model';

import type { DateTimePicker } from '../types';

export type PickerRequest = {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  /** The zone in which the picker shows `value`. Defaults to the device's. */
  timeZoneName?: 'UTC';
  weekStart?: Weekday;
};

/** Resolves to null when the user cancels. */
export type OpenPicker = (request: PickerRequest) => Promise<Date | null>;

export function createDateTimePicker(openPicker: OpenPicker): DateTimePicker {
  return {
    async pickDate({ value, ...options }) {
      const date = await openPicker({
        ...options,
        mode: 'date',
        value: parseISO(`${value}T12:00`),
      });
      return date && formatISO(date, { representation: 'date' });
    },
    async pickTime({ title, value }) {
      // UTC, because Hermes and the native picker can disagree on the device's offset at a date.
      const date = await openPicker({
        title,
        mode: 'time',
        value: new Date(`2001-01-01T${value}:00Z`),
        timeZoneName: 'UTC',
      });
      return date && toClockTime(date.getTime(), 'UTC');
    },
  };
}
