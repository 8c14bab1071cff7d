import { createConnectedPlanner } from '../../../dev/testing/connectedPlanner';

test('the request carries only the text and the date context', async () => {
  const { planner, backend } = await createConnectedPlanner();

  await planner.drafts.generate({ text: 'Buy milk', groupId: 'preset' });

  expect(backend.listRequests('POST /drafts')).toEqual([
    { text: 'Buy milk', now: '2027-01-12T15:00:00.000Z', timezone: 'America/Chicago' },
  ]);
});

test('a preset group wins over the suggested one', async () => {
  const { planner, backend } = await createConnectedPlanner();
  backend.overrideOnce('POST /drafts', (_, respond) => ({
    ...respond(),
    suggestedGroupId: 'suggested',
  }));

  const draft = await planner.drafts.generate({ text: 'Buy milk', groupId: 'preset' });

  expect(draft.groupId).toBe('preset');
});

test('an edited draft survives a restart', async () => {
  const { planner, relaunch } = await createConnectedPlanner();
  const draft = await planner.drafts.generate({ text: 'Buy milk' });

  await planner.drafts.save({ ...draft, title: 'Buy oat milk' });

  expect((await relaunch().drafts.getOpen())?.title).toBe('Buy oat milk');
});

test('discarding removes the draft', async () => {
  const { planner } = await createConnectedPlanner();
  await planner.drafts.generate({ text: 'Buy milk' });

  await planner.drafts.discard();

  expect(await planner.drafts.getOpen()).toBeNull();
});

test('a draft that became an item is not reopened by a late autosave', async () => {
  const { planner, work } = await createConnectedPlanner();
  const draft = await planner.drafts.generate({ text: 'Buy milk' });
  await planner.items.create({
    id: draft.id,
    kind: 'task',
    sourceId: work.taskListId,
    title: draft.title,
    due: null,
  });

  await planner.drafts.save(draft);

  expect(await planner.drafts.getOpen()).toBeNull();
});
