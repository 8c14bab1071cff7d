import { ErrorResponse } from '../../../dev/fakeBackend';
import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';
import { createUndatedTask } from '../../../dev/testing/syncSteps';

test('operations are sent 25 at a time', async () => {
  const { planner, backend, work } = await createConnectedPlanner();
  planner.sync.setConnected(false);
  for (let index = 0; index < 30; index += 1) {
    await createUndatedTask(planner, work.taskListId, `Task ${index}`);
  }

  await planner.sync.syncAll();

  expect(backend.listRequests('POST /ops').map(({ operations }) => operations.length)).toEqual([
    25, 5,
  ]);
});

test('an invalid request rejects only the operation that causes it', async () => {
  const { planner, backend, work } = await createConnectedPlanner();
  planner.sync.setConnected(false);
  await createUndatedTask(planner, work.taskListId, 'Invalid');
  await createUndatedTask(planner, work.taskListId, 'Valid');
  const rejectAsInvalid = () => Promise.reject(new ErrorResponse(400, 'request_invalid'));
  backend.overrideOnce('POST /ops', rejectAsInvalid);
  backend.overrideOnce('POST /ops', rejectAsInvalid);

  await planner.sync.syncAll();

  expect(backend.listItems(work.taskListId)).toMatchObject([{ title: 'Valid' }]);
  expect(await planner.activity.list()).toMatchObject([{ title: 'Invalid', reason: 'invalid' }]);
});
