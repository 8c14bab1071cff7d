import { getSettings, updateSettings } from '@/lib/database/settingsRepository';
import type { Settings } from '@/lib/model';
import type { PlannerContext } from '@/lib/planner/context';

export function createSettingsService({ database }: PlannerContext) {
  return {
    get: () => database.read(getSettings),
    update: (changes: Partial<Settings>) =>
      database.write((transaction) => updateSettings(transaction, changes)),
  };
}
