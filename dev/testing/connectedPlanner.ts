import { createNetworkError, type FakeAccount, type FakeBackend } from '../fakeBackend';
import { TEST_DATE } from './itemFactories';
import { createTestPlanner, type TestPlanner } from './testPlanner';

export type ConnectedPlanner = TestPlanner & { work: FakeAccount };

/** A test planner whose work account holds what `seed` adds and has finished its first sync. */
export async function createConnectedPlanner(
  seed?: (backend: FakeBackend, work: FakeAccount) => unknown,
): Promise<ConnectedPlanner> {
  const fixture = await createTestPlanner();
  const work = fixture.backend.addAccount('work@example.com');
  seed?.(fixture.backend, work);
  await fixture.connect(work);
  fixture.backend.clearRequests();
  return { ...fixture, work };
}

/** The work account holds one task, "Send quote", whose remote id is `quote`. */
export function createPlannerWithTask(): Promise<ConnectedPlanner> {
  return createConnectedPlanner((backend, work) =>
    backend.addTask(work.taskListId, { remoteId: 'quote', title: 'Send quote', due: TEST_DATE }),
  );
}

/** The work account's first sync failed, before its task "Send quote" arrived. The network is down. */
export async function createInterruptedPlanner(): Promise<TestPlanner> {
  const fixture = await createTestPlanner();
  const work = fixture.backend.addAccount('work@example.com');
  fixture.backend.addTask(work.taskListId, { title: 'Send quote', due: TEST_DATE });
  fixture.backend.overrideOnce('POST /sync', () => {
    fixture.backend.switches.hasNetworkError = true;
    throw createNetworkError();
  });
  await fixture.connect(work);
  return fixture;
}
