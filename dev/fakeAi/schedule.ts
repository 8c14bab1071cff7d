import { TZDate } from '@date-fns/tz';
import type { ParsedComponents } from 'chrono-node';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { findDateMentions } from './dateParser';
import { extractDuration } from './duration';
import { normalizeWording } from './wording';

export type Schedule = {
  /** The sentence without its date and time words. */
  remainingText: string;
  start?: TZDate;
  end?: TZDate;
  durationMinutes?: number;
  hasTime: boolean;
  /** The typical hour of a part of the day, as in "tomorrow afternoon". */
  partOfDayHour?: number;
  isAllDay: boolean;
  isDeadline: boolean;
};

const HOURS_BY_PART_OF_DAY = { morning: 9, afternoon: 14, evening: 18, night: 20 };
const HALF_DAY_MINUTES = 12 * 60;
const ALL_DAY = /\ball[- ]day\b/i;
const EVENING = /\b(?:concert|dinner|drinks|evening|movie|night|party|tonight)\b/i;
/** Marks where a date was cut out, so that the prepositions before it can go too. */
const MARKER = '\uFFFC';
const DATE_PHRASE =
  /(?:[\s,]*(?:\b(?:at|before|by|due|every|first thing|for|from|is|on|sometime|starting|starts|the|until)\b|@))*[\s,]*\uFFFC/gi;
const DEADLINE = /\b(?:before|by|due)(?: on| the)?\s*\uFFFC/i;

/** Separates a sentence into its timing and the rest. Dates are in the zone of `now`. */
export function parseSchedule(text: string, now: TZDate): Schedule {
  const { durationMinutes, remainingText } = extractDuration(normalizeWording(text));
  const sentence = remainingText.replace(ALL_DAY, '');
  const mentions = findDateMentions(sentence, now);
  const timeMention = mentions.find(({ start }) => start.isCertain('hour'));
  const dayMention = mentions.find(({ start }) => hasDay(start)) ?? timeMention ?? mentions[0];
  const markedText = [dayMention, timeMention].reduce(
    (remainder, mention) => (mention ? remainder.replace(mention.text, MARKER) : remainder),
    sentence,
  );
  const schedule: Schedule = {
    remainingText: markedText
      .replace(DATE_PHRASE, ' ')
      .replace(/\s+/g, ' ')
      .replace(' ,', ',')
      .replace(/^[\s,:-]+|[\s,.:!-]+$/g, ''),
    durationMinutes,
    partOfDayHour: Object.entries(HOURS_BY_PART_OF_DAY).find(([part]) =>
      dayMention?.text.toLowerCase().includes(part),
    )?.[1],
    hasTime: timeMention !== undefined,
    isAllDay: ALL_DAY.test(text),
    isDeadline: DEADLINE.test(markedText),
  };
  if (!dayMention) return schedule;

  if (!timeMention) {
    const end = dayMention.end ? toDate(dayMention.end, dayMention.end, now) : undefined;
    return { ...schedule, start: toDate(dayMention.start, dayMention.start, now), end };
  }

  const shiftHours = isAfternoonImplied(timeMention.start, text) ? 12 : 0;
  const statedDay = hasDay(dayMention.start) ? dayMention.start : undefined;
  const statedStart = toDate(statedDay, timeMention.start, now);
  let start = addHours(statedStart, shiftHours);
  if (!statedDay && start < now) start = addDays(start, 1);
  if (statedDay && !statedDay.isCertain('day') && start < now) start = addDays(start, 7);

  if (!timeMention.end) return { ...schedule, start };

  const statedMinutes = differenceInMinutes(
    toDate(timeMention.end, timeMention.end, now),
    toDate(timeMention.start, timeMention.start, now),
  );
  const rangeMinutes = statedMinutes < 0 ? statedMinutes + 2 * HALF_DAY_MINUTES : statedMinutes;
  // Without AM or PM, "11-1" lasts 2 hours, not 14.
  const isClockWrapped =
    !timeMention.end.isCertain('meridiem') &&
    rangeMinutes > HALF_DAY_MINUTES &&
    rangeMinutes < 2 * HALF_DAY_MINUTES;
  const end = addMinutes(start, isClockWrapped ? rangeMinutes % HALF_DAY_MINUTES : rangeMinutes);
  return { ...schedule, start, end };
}

function hasDay(components: ParsedComponents): boolean {
  return components.isCertain('day') || components.isCertain('weekday');
}

/** "At 4" and "dinner at 8" mean PM; "04:00" and "at 9" do not. */
function isAfternoonImplied(time: ParsedComponents, text: string): boolean {
  const hour = time.get('hour') ?? 0;
  if (time.isCertain('meridiem') || /\b(?:0\d:|morning|breakfast)/i.test(text)) return false;
  return hour >= 1 && hour <= (EVENING.test(text) ? 11 : 6);
}

/** Builds the date from its fields, because chrono's own `date()` knows no IANA zone. */
function toDate(day: ParsedComponents | undefined, time: ParsedComponents, now: TZDate): TZDate {
  const fields = [
    day?.get('year') ?? now.getFullYear(),
    (day?.get('month') ?? now.getMonth() + 1) - 1,
    day?.get('day') ?? now.getDate(),
    time.get('hour') ?? 0,
    time.get('minute') ?? 0,
  ] as const;
  // A relative time such as "in 2 hours" carries the machine's offset.
  const hasStatedZone = time.isCertain('timezoneOffset') && !time.tags().has('result/relativeDate');
  if (!hasStatedZone) return new TZDate(...fields, now.timeZone);
  return addMinutes(
    new TZDate(Date.UTC(...fields), now.timeZone),
    -(time.get('timezoneOffset') ?? 0),
  );
}
