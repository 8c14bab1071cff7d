import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import FileUp from 'lucide-react-native/icons/file-up';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import type { Option } from '@/components/OptionSheet';
import { SectionHeader } from '@/components/SectionHeader';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useWeekStart } from '@/components/useWeekStart';
import { useLocale } from '@/lib/clock';
import type { Settings, Weekday } from '@/lib/model';
import { useSyncActivity } from '@/lib/planner';

import { OptionRow } from './OptionRow';

const WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

const APPEARANCE_OPTIONS: Option<Settings['appearance']>[] = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

type GeneralSectionProps = { settings: Settings; onChange: (changes: Partial<Settings>) => void };

export function GeneralSection({ settings, onChange }: GeneralSectionProps): ReactElement {
  const { formatWeekdayIndex } = useDateFormatter();
  const locale = useLocale();
  const effectiveWeekStart = useWeekStart();

  const weekStartOptions: Option<Weekday | null>[] = [
    { value: null, label: `Same as this phone (${formatWeekdayIndex(locale.weekStart)})` },
    ...WEEKDAYS.map((weekday) => ({ value: weekday, label: formatWeekdayIndex(weekday) })),
  ];

  return (
    <>
      <SectionHeader variant="overline" title="General" />
      <ListCard>
        <OptionRow
          icon={Calendar}
          label="Week starts on"
          options={weekStartOptions}
          value={settings.weekStart}
          valueText={formatWeekdayIndex(effectiveWeekStart)}
          onChange={(weekStart) => onChange({ weekStart })}
        />
        <OptionRow
          icon={Moon}
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => onChange({ appearance })}
        />
        <ListRow
          icon={RefreshCw}
          label="Sync activity"
          value={<ActivityChip />}
          onPress={() => router.push('/settings/sync-activity')}
        />
        <ListRow
          icon={FileUp}
          label="Import a calendar file"
          onPress={() => router.push('/settings/import')}
        />
      </ListCard>
    </>
  );
}

function ActivityChip(): ReactElement | null {
  const { data: entries = [] } = useSyncActivity();
  const failedCount = entries.filter(({ status }) => status !== 'pending').length;
  if (failedCount > 0) return <Chip tone="warning" label={`${failedCount} to review`} />;
  return entries.length > 0 ? <Chip label={`${entries.length} waiting`} /> : null;
}
