import type { FieldErrors, Resolver } from 'react-hook-form';

import type { PlainDate, Priority } from '@/lib/model';
import { getLengthError } from '@/lib/text';

import { type Schedule, toEventTime } from './schedule';

const MAX_TITLE_LENGTH = 200;
// Google's limits.
const MAX_LOCATION_LENGTH = 1024;
const MAX_NOTES_LENGTH = 8192;

/** Holds the fields of both kinds, so that switching `kind` loses none. */
export type ItemFormValues = {
  kind: 'event' | 'task';
  title: string;
  schedule: Schedule;
  due: PlainDate | null;
  location: string;
  notes: string;
  /** The target calendar and the target list. */
  sourceIds: { event: string | null; task: string | null };
  groupId: string | null;
  priority: Priority;
};

type ErrorMessages = Partial<Record<keyof ItemFormValues, string>>;

type ValidationOptions = {
  timeZone: string;
  /** The values of the item being edited. */
  savedValues?: ItemFormValues;
};

export function hasFieldChanged(
  field: keyof ItemFormValues,
  values: ItemFormValues,
  savedValues: ItemFormValues,
): boolean {
  return JSON.stringify(values[field]) !== JSON.stringify(savedValues[field]);
}

function getScheduleError(schedule: Schedule, timeZone: string): string | undefined {
  if (!schedule.start) return 'Choose when it starts';
  if (!schedule.end) return 'Choose when it ends';
  return toEventTime(schedule, timeZone) ? undefined : 'End must be after start';
}

function getErrorMessages(values: ItemFormValues, timeZone: string): ErrorMessages {
  const { kind, sourceIds } = values;
  const title = values.title.trim();
  const isEvent = kind === 'event';
  return {
    title: title === '' ? 'Enter a title' : getLengthError(title, MAX_TITLE_LENGTH),
    schedule: isEvent ? getScheduleError(values.schedule, timeZone) : undefined,
    location: isEvent ? getLengthError(values.location, MAX_LOCATION_LENGTH) : undefined,
    notes: getLengthError(values.notes, MAX_NOTES_LENGTH),
    sourceIds: sourceIds[kind]
      ? undefined
      : `Choose a ${isEvent ? 'calendar' : 'list'}. Hidden ones can be turned on in Settings.`,
  };
}

/** Google allows more than the form does, so a field that an edit leaves as it is always passes. */
export function validateItemForm(
  values: ItemFormValues,
  { timeZone, savedValues }: ValidationOptions,
): FieldErrors<ItemFormValues> {
  const errors: FieldErrors<ItemFormValues> = {};
  for (const [name, message] of Object.entries(getErrorMessages(values, timeZone))) {
    const field = name as keyof ItemFormValues;
    if (message && (!savedValues || hasFieldChanged(field, values, savedValues))) {
      errors[field] = { type: 'validate', message };
    }
  }
  return errors;
}

export function createItemFormResolver(options: ValidationOptions): Resolver<ItemFormValues> {
  return (values) => {
    const errors = validateItemForm(values, options);
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}
