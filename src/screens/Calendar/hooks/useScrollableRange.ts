import { useState } from 'react';

import { addDays } from '@/lib/date';
import type { DateRange } from '@/lib/model';

import { containsRange, getPreloadedRange } from '../pages';

const MARGIN_DAY_COUNT = 180;

function createScrollableRange({ startDate, endDate }: DateRange): DateRange {
  return {
    startDate: addDays(startDate, -MARGIN_DAY_COUNT),
    endDate: addDays(endDate, MARGIN_DAY_COUNT),
  };
}

/** The grid indexes every date that it can scroll to, so it gets a year that moves with `page`. */
export function useScrollableRange(page: DateRange): DateRange {
  const [range, setRange] = useState(() => createScrollableRange(page));
  if (!containsRange(range, getPreloadedRange(page, 7))) setRange(createScrollableRange(page));
  return range;
}
