import type { Draft } from '@/lib/drafts/types';

import type { Reader, Transaction } from './database';
import { drafts } from './schema';

export async function findOpenDraft(reader: Reader): Promise<Draft | null> {
  const row = await reader.select().from(drafts).get();
  return row?.draft ?? null;
}

export async function deleteOpenDraft(transaction: Transaction): Promise<void> {
  await transaction.delete(drafts);
  transaction.markChanged('draft');
}

export async function replaceOpenDraft(transaction: Transaction, draft: Draft): Promise<void> {
  await deleteOpenDraft(transaction);
  await transaction.insert(drafts).values({ id: draft.id, draft });
}
