import type { Schemas } from '@/lib/api/types';

export type ImportEvent = Schemas['ImportEvent'];

export type SkippedEvent = Schemas['SkippedEvent'];

/** The final answer for one event. */
export type ImportOutcome = Exclude<Schemas['ImportStatus'], 'retry'>;

/** By the event's `uid`. An event that is absent has not been answered yet. */
export type ImportOutcomes = ReadonlyMap<string, ImportOutcome>;
