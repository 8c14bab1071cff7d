import { addDays } from '@/lib/date';

import { TODAY } from './time';

/** Each element of `events` holds the content lines of one VEVENT. */
export function buildCalendarFile(name: string, events: string[][]) {
  const lines = events.flatMap((eventLines) => ['BEGIN:VEVENT', ...eventLines, 'END:VEVENT']);
  return {
    name,
    content: ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR'].join('\r\n'),
  };
}

/** Holds "Lesson 1" to "Lesson `eventCount`", one a day from tomorrow. */
export function buildLessonFile(eventCount: number) {
  const events = Array.from({ length: eventCount }, (_, index) => [
    `UID:lesson-${index + 1}`,
    `SUMMARY:Lesson ${index + 1}`,
    `DTSTART:${addDays(TODAY, index + 1).replaceAll('-', '')}T160000`,
  ]);
  return buildCalendarFile('lessons.ics', events);
}

export const SCHOOL_TERM_FILE = buildCalendarFile('spring-term.ics', [
  [
    'UID:parents-evening',
    'SUMMARY:Parents’ evening',
    'DTSTART;TZID=America/New_York:20270112T180000',
    'DTEND;TZID=America/New_York:20270112T193000',
    'LOCATION:Maple Street School\\, main hall',
    'ATTENDEE:mailto:teacher@school.example',
  ],
  [
    'UID:choir',
    'SUMMARY:Choir',
    'DTSTART;TZID=America/New_York:20270114T160000',
    'DTEND;TZID=America/New_York:20270114T170000',
    'RRULE:FREQ=WEEKLY;COUNT=10',
  ],
  ['UID:counselor', 'SUMMARY:Talk with the counselor', 'DTSTART:20270120T083000', 'CLASS:PRIVATE'],
  ['UID:break', 'SUMMARY:Winter break', 'DTSTART;VALUE=DATE:20270215', 'DTEND;VALUE=DATE:20270220'],
]);
