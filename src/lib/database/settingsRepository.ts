import type { Settings } from '@/lib/model';

import type { Reader, Transaction } from './database';
import { settings } from './schema';

const DEFAULT_SETTINGS: Settings = {
  briefEnabled: true,
  briefTime: '08:00',
  lastBriefShownDate: null,
  weekStart: null,
  appearance: 'system',
  reminderMinutes: null,
  lastCalendarId: null,
  lastTaskListId: null,
};

export async function getSettings(reader: Reader): Promise<Settings> {
  const row = await reader.select().from(settings).get();
  return { ...DEFAULT_SETTINGS, ...row?.values };
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const values = { ...(await getSettings(transaction)), ...changes };
  await transaction
    .insert(settings)
    .values({ id: 1, values })
    .onConflictDoUpdate({ target: settings.id, set: { values } });
  transaction.markChanged('settings');
}
