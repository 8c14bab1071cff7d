import { deleteOpenDraft, findOpenDraft, replaceOpenDraft } from '@/lib/database/draftRepository';
import { findItemState } from '@/lib/database/itemRepository';
import type { PlannerContext } from '@/lib/planner/context';

import type { Draft } from './types';

type DraftInput = { text: string; groupId?: string | null; signal?: AbortSignal };

export function createDraftService({ database, api, clock, createId }: PlannerContext) {
  function save(draft: Draft): Promise<void> {
    return database.write(async (transaction) => {
      // A form's last autosave can arrive after the draft became an item.
      const isSavedAsItem = (await findItemState(transaction, draft.id)) !== undefined;
      if (!isSavedAsItem) await replaceOpenDraft(transaction, draft);
    });
  }

  /** Asks the server for a draft and makes it the open one. `groupId` wins over its suggestion. */
  async function generate({ text, groupId, signal }: DraftInput): Promise<Draft> {
    const createdAt = clock.getNow();
    const now = new Date(createdAt).toISOString();
    const fields = await api.createDraft({ text, now, timezone: clock.getTimezone() }, signal);
    const draft: Draft = {
      ...fields,
      id: createId(),
      inputText: text,
      createdAt,
      location: '',
      sourceId: null,
      groupId: groupId ?? fields.suggestedGroupId,
      priority: 0,
    };
    await save(draft);
    return draft;
  }

  return {
    generate,
    save,
    discard: () => database.write(deleteOpenDraft),
    getOpen: () => database.read(findOpenDraft),
  };
}
