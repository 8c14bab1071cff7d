import type { ImportEvent } from '@/lib/calendarImport/types';

import { createRemoteTime } from './testPlanner';

/** Events as a preview returns them, titled "Lesson 1" to "Lesson `count`". */
export function createImportEvents(count: number, notes = ''): ImportEvent[] {
  return Array.from({ length: count }, (_, index) => ({
    uid: `lesson-${index + 1}`,
    title: `Lesson ${index + 1}`,
    notes,
    location: '',
    time: createRemoteTime('16:00', '17:00'),
    isFree: false,
    isPrivate: false,
    recurrence: [],
  }));
}
