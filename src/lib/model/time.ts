/** A calendar date without a zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type PlainDate = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** `end` is exclusive. */
export type Interval = { start: Instant; end: Instant };

/** `endDate` is exclusive. */
export type DateRange = { startDate: PlainDate; endDate: PlainDate };

/** `timezone` is the event's own IANA zone, or empty when Google gives none. */
export type TimedEventTime = Interval & { allDay: false; timezone: string };

export type AllDayEventTime = DateRange & { allDay: true };

export type EventTime = TimedEventTime | AllDayEventTime;
