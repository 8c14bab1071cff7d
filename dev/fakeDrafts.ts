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
const TASK_PREFIX =
  /^(?:please )?(?:remind me(?: to| about)?|remember to|don['’]?t forget(?: to)?|(?:i |we )?(?:need to|have to|must|should|gotta)|(?:add |create |new )(?:an? )?(?:task|reminder|to-?do)(?: to|:)?|(?:task|reminder):|to-?do:?)\s+/i;
const EVENT_PREFIX =
  /^(?:please )?(?:(?:i|we)(?: have|['’]ve got)|add|arrange|block for|book(?! club)|create|schedule|set up)(?: an?)?\s+/i;
const TASK_VERB =
  /^(?:arrange|ask|book(?! club)|bring|buy|call|cancel|check|clean|confirm|email|feed|file|find|finish|fix|get|mail|make|order|organi[sz]e|pack|pay|pick up|plan|prepare|print|read|renew|reply|reschedule|return|rsvp|schedule|send|sign|submit|take|text|update|wash|water|write)\b(?! with\b|-)/i;
/** With a time, these need the user to be somewhere. */
const ERRAND = /^(?:pick up|take .+ to)\b/i;
const EVENT_NOUN =
  /\b(?:anniversary|appointment|appt|birthday|breakfast|brunch|call with|class|concert|conference|day off|dentist|dinner|doctor|exam|festival|flight|game|haircut|holiday|interview|lesson|lunch|meeting|offsite|out of office|party|trip|vacation|wedding|workshop)\b/i;

/** Drafts an item from an English sentence by rules, in place of an AI model. */
export function createFakeDraft({ text, now, timezone }: DraftRequest): Draft {
  const schedule = parseSchedule(text, new TZDate(now, timezone));
  const isEventDraft = isEvent(schedule);
  const title = schedule.remainingText.replace(isEventDraft ? EVENT_PREFIX : TASK_PREFIX, '');
  const draft: Draft = {
    type: 'task',
    title: matchCapitalization(title, text) || text,
    start: null,
    end: null,
    allDay: false,
    due: null,
    notes: '',
    suggestedGroupId: null,
    missingFields: [],
    ...(isEventDraft ? getEventFields(schedule) : getTaskFields(schedule)),
  };
  const fields = FIELDS_BY_TYPE[draft.type];
  return { ...draft, missingFields: fields.filter((field) => !draft[field]) };
}

function isEvent(schedule: Schedule): boolean {
  const { remainingText, start, end, durationMinutes, hasTime, isAllDay, isDeadline } = schedule;
  if (isDeadline || TASK_PREFIX.test(remainingText)) return false;
  if (end || isAllDay || (start && durationMinutes)) return true;
  if (hasTime && (EVENT_PREFIX.test(remainingText) || ERRAND.test(remainingText))) return true;
  return (
    !TASK_VERB.test(remainingText) &&
    (hasTime || schedule.partOfDayHour !== undefined || EVENT_NOUN.test(remainingText))
  );
}

function matchCapitalization(title: string, text: string): string {
  return /^[A-Z]/.test(text)
    ? title.replace(/^[a-z](?![A-Z])/, (first) => first.toUpperCase())
    : title;
}

function getEventFields(schedule: Schedule): Partial<Draft> {
  const { remainingText, start: day, end, durationMinutes = DEFAULT_DURATION_MINUTES } = schedule;
  if (!day) return { type: 'event' };
  const impliedHour =
    MEAL_HOURS.find(({ meal }) => meal.test(remainingText))?.hour ?? schedule.partOfDayHour;
  if (!schedule.hasTime && (!impliedHour || end || schedule.isAllDay)) {
    const exclusiveEnd = end
      ? addDays(end, 1)
      : addDays(day, Math.ceil(durationMinutes / minutesInDay));
    return { type: 'event', allDay: true, start: formatDate(day), end: formatDate(exclusiveEnd) };
  }
  const start = schedule.hasTime ? day : set(day, { hours: impliedHour, minutes: 0 });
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
