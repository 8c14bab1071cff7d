export { ClockProvider, useLocale, useNow, useTimezone, useToday } from './ClockProvider';
