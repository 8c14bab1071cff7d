import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Weekday } from '@/lib/model';

import type { DateTimePicker } from '../types';

export type PickerRequest = {
  mode: 'date' | 'time';
  title: string;
  /** In the device's zone, as the native pickers expect. */
  value: Date;
  weekStart?: Weekday;
};

/** Resolves to null when the user cancels. */
export type OpenPicker = (request: PickerRequest) => Promise<Date | null>;

/** No zone changes its offset on this date, so every wall-clock time exists on it. */
const TIME_PICKER_DATE = '2001-01-01';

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
      const date = await openPicker({
        title,
        mode: 'time',
        value: parseISO(`${TIME_PICKER_DATE}T${value}`),
      });
      return date && lightFormat(date, 'HH:mm');
    },
  };
}
