export * from './brief';
export * from './dayAgenda';
export {
  type Entry,
  filterByAccount,
  formatTitle,
  getDisplayTitle,
  isTimedEvent,
  type TimedEvent,
  toEntries,
} from './entries';
export * from './groupItems';
export { findEventOverlaps, findNearestFreeSlot, findOverlaps } from './overlaps';
export * from './plan';
export { type Backlog, findFocus, getBacklog } from './tasks';
export * from './timeline';
export type { Workload, WorkloadLevel } from './workload';
