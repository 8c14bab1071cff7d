import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { set } from 'date-fns/set';

import type { components } from '../src/lib/api/schema';
import { parseSchedule, type Schedule } from './fakeAi/schedule';

type Draft = components['schemas']['Draft'];
type DraftRequest = components['schemas']['DraftRequest'];

const DEFAULT_DURATION_MINUTES = 60;
const FIELDS_BY_TYPE = { event: ['start', 'end', 'notes'], task: ['due', 'notes'] } as const;
const MEAL_HOURS = [
  { meal: /\bbreakfast\b/i, hour: 8 },
  { meal: /\bbrunch\b/i, hour: 11 },
  { meal: /\blunch\b/i, hour: 12 },
  { meal: /\bdinner\b/i, hour: 19 },
];
const REMINDER_PREFIX =
  /^(?:remind me(?: to| about)?|remember to|don['’]?t forget(?: to)?|(?:i )?(?:need|have) to|to-?do:?)\s+/i;
const TASK_VERB =
  /^(?:arrange|ask|book(?! club)|bring|buy|call|cancel|check|clean|confirm|email|feed|file|finish|fix|get|make|order|organi[sz]e|pack|pay|pick up|plan|prepare|print|read|renew|reply|return|schedule|send|sign|submit|take|text|update|water|write)\b(?! with\b|-)/i;
const EVENT_NOUN =
  /\b(?:anniversary|appointment|birthday|breakfast|brunch|concert|conference|day off|dentist|dinner|doctor|festival|flight|holiday|interview|lunch|meeting|offsite|party|trip|vacation|wedding|workshop)\b/i;

/** Drafts an item from an English sentence by rules, in place of an AI model. */
export function createFakeDraft({ text, now, timezone }: DraftRequest): Draft {
  const schedule = parseSchedule(text, new TZDate(now, timezone));
  const draft: Draft = {
    type: 'task',
    title: schedule.remainingText.replace(REMINDER_PREFIX, '') || text,
    start: null,
    end: null,
    allDay: false,
    due: null,
    notes: '',
    suggestedGroupId: null,
    missingFields: [],
    ...(isEvent(schedule) ? getEventFields(schedule) : getTaskFields(schedule)),
  };
  const fields = FIELDS_BY_TYPE[draft.type];
  return { ...draft, missingFields: fields.filter((field) => !draft[field]) };
}

function isEvent(schedule: Schedule): boolean {
  const { remainingText, start, end, durationMinutes, hasTime, isAllDay, isDeadline } = schedule;
  if (isDeadline || REMINDER_PREFIX.test(remainingText)) return false;
  if (end || isAllDay || (start && durationMinutes)) return true;
  return (
    !TASK_VERB.test(remainingText) &&
    (hasTime || schedule.hasPartOfDay || EVENT_NOUN.test(remainingText))
  );
}

function getEventFields(schedule: Schedule): Partial<Draft> {
  const { remainingText, start: day, end, durationMinutes = DEFAULT_DURATION_MINUTES } = schedule;
  if (!day) return { type: 'event' };
  const mealHour = MEAL_HOURS.find(({ meal }) => meal.test(remainingText))?.hour;
  const isTimed = schedule.hasTime || schedule.hasPartOfDay;
  if (!isTimed && (!mealHour || end || schedule.isAllDay)) {
    const exclusiveEnd = end
      ? addDays(end, 1)
      : addDays(day, Math.ceil(durationMinutes / minutesInDay));
    return { type: 'event', allDay: true, start: formatDate(day), end: formatDate(exclusiveEnd) };
  }
  const start = !isTimed && mealHour ? set(day, { hours: mealHour, minutes: 0 }) : day;
  return {
    type: 'event',
    start: formatISO(start),
    end: formatISO(end ?? addMinutes(start, durationMinutes)),
  };
}

function getTaskFields({ start, hasTime }: Schedule): Partial<Draft> {
  if (!start) return {};
  return { due: formatDate(start), notes: hasTime ? `At ${format(start, 'HH:mm')}` : '' };
}

function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
