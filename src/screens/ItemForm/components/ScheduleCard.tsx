import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ListCard } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';
import { useIsNarrow } from '@/components/useIsNarrow';
import {
  createTimedSchedule,
  DEFAULT_END_TIME,
  DEFAULT_START_TIME,
  type ItemFormValues,
  type LocalDateTime,
  moveStart,
  setAllDay,
  toEventTime,
} from '@/lib/itemForm';
import type { CalendarEvent, ClockTime } from '@/lib/model';

import { MissingChip } from './MissingChip';
import { OverlapWarning } from './OverlapWarning';
import { DateButton, TimeButton } from './PickerButtons';
import { PickerRow } from './PickerRow';

type ScheduleCardProps = {
  timeZone: string;
  /** The event being edited. */
  event?: CalendarEvent;
};

export function ScheduleCard({ timeZone, event }: ScheduleCardProps): ReactElement {
  const { field, fieldState } = useController<ItemFormValues, 'schedule'>({ name: 'schedule' });
  const { value: schedule, onChange } = field;
  const time = toEventTime(schedule, timeZone);

  return (
    <View className="gap-1.5">
      <ListCard>
        <ListRow
          icon={Sun}
          label="All day"
          accessory={
            <Switch
              label="All day"
              value={schedule.allDay}
              onChange={(allDay) => onChange(setAllDay(schedule, allDay))}
            />
          }
        />
        <DateTimeRow
          name="Start"
          value={schedule.start}
          defaultTime={DEFAULT_START_TIME}
          isAllDay={schedule.allDay}
          onChange={(start) => onChange(moveStart(schedule, start, timeZone))}
        />
        <View>
          <DateTimeRow
            name="End"
            value={schedule.end}
            defaultTime={DEFAULT_END_TIME}
            isAllDay={schedule.allDay}
            onChange={(end) => onChange({ ...schedule, end })}
          />
          {time && !time.allDay && (
            <OverlapWarning
              time={time}
              event={event}
              onSelectSlot={(slot) => onChange(createTimedSchedule(slot, timeZone))}
            />
          )}
        </View>
      </ListCard>
      <FieldError message={fieldState.error?.message} className="px-4" />
    </View>
  );
}

type DateTimeRowProps = {
  name: 'Start' | 'End';
  value: LocalDateTime | null;
  /** The time that a first date is given. */
  defaultTime: ClockTime;
  isAllDay: boolean;
  onChange: (value: LocalDateTime) => void;
};

function DateTimeRow({
  name,
  value,
  defaultTime,
  isAllDay,
  onChange,
}: DateTimeRowProps): ReactElement {
  // "Starts" and "Ends" differ in width, so wrapping alone would stack only one of the two rows.
  const isStacked = useIsNarrow() && !isAllDay;
  return (
    <PickerRow icon={Clock} label={`${name}s`} isStacked={isStacked}>
      {value === null && <MissingChip />}
      <DateButton
        label={`${name} date`}
        value={value && value.date}
        onChange={(date) => onChange({ date, time: value?.time ?? defaultTime })}
      />
      {value && !isAllDay && (
        <TimeButton
          label={`${name} time`}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      )}
    </PickerRow>
  );
}
