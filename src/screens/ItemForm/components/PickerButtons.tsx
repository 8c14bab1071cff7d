import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useWeekStart } from '@/components/useWeekStart';
import { useToday } from '@/lib/clock';
import type { ClockTime, PlainDate } from '@/lib/model';
import { useServices } from '@/lib/services';

type DateButtonProps = {
  /** Titles the picker, and precedes the value for screen readers. */
  label: string;
  value: PlainDate | null;
  onChange: (date: PlainDate) => void;
};

export function DateButton({ label, value, onChange }: DateButtonProps): ReactElement {
  const { dateTimePicker } = useServices();
  const formatter = useDateFormatter();
  const today = useToday();
  const weekStart = useWeekStart();
  const text = value === null ? 'Add date' : formatter.formatShortDate(value, today);

  async function pickDate(): Promise<void> {
    Keyboard.dismiss();
    const date = await dateTimePicker.pickDate({ title: label, value: value ?? today, weekStart });
    if (date !== null) onChange(date);
  }

  return (
    <Button
      label={text}
      aria-label={`${label}: ${text}`}
      variant="neutral"
      size="small"
      onPress={() => void pickDate()}
    />
  );
}

type TimeButtonProps = { label: string; value: ClockTime; onChange: (time: ClockTime) => void };

export function TimeButton({ label, value, onChange }: TimeButtonProps): ReactElement {
  const { dateTimePicker } = useServices();
  const text = useDateFormatter().formatClockTime(value);

  async function pickTime(): Promise<void> {
    Keyboard.dismiss();
    const time = await dateTimePicker.pickTime({ title: label, value });
    if (time !== null) onChange(time);
  }

  return (
    <Button
      label={text}
      aria-label={`${label}: ${text}`}
      variant="neutral"
      size="small"
      onPress={() => void pickTime()}
    />
  );
}
