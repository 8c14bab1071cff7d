import type { Schemas } from '@/lib/api/types';
import type { Planner } from '@/lib/planner/createPlanner';

import type { FakeBackend } from '../fakeBackend';

/** Creates a task without a due date on the phone, and returns its id. */
export function createUndatedTask(
  planner: Planner,
  sourceId: string,
  title: string,
): Promise<string> {
  return planner.items.create({ kind: 'task', sourceId, title, due: null });
}

/** Answers the first operation of the next batch with `result`, without applying it. */
export function answerNextOperation(
  backend: FakeBackend,
  result: Omit<Schemas['OperationResult'], 'operationId'>,
): void {
  backend.overrideOnce('POST /ops', ({ operations }) => ({
    results: [{ operationId: operations[0]!.id, ...result }],
  }));
}

/** Overrides fields of the page that the next sync returns for `sourceId`. */
export function answerNextSync(
  backend: FakeBackend,
  sourceId: string,
  overrides: Partial<Schemas['SourcePage']>,
): void {
  backend.overrideOnce('POST /sync', (_, respond) => {
    const response = respond();
    return {
      ...response,
      pages: response.pages.map((page) =>
        page.sourceId === sourceId ? { ...page, ...overrides } : page,
      ),
    };
  });
}
