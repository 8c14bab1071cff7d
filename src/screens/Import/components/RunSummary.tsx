import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AccountLabel } from '@/components/AccountLabel';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { getSourceName } from '@/lib/accounts/sourceNames';
import type { ImportOutcome } from '@/lib/calendarImport/types';
import { formatCount } from '@/lib/text';

import type { ImportRun } from '../hooks/useImportRun';
import type { TargetCalendar } from '../hooks/useTargetCalendars';

type Counts = Record<ImportOutcome | 'remaining', number>;

const COUNT_ROWS = [
  { key: 'imported', icon: CalendarPlus, label: 'Added' },
  { key: 'already_present', icon: CopyCheck, label: 'Already in the calendar' },
  { key: 'rejected', icon: CircleX, label: 'Not accepted by Google' },
  { key: 'remaining', icon: Clock, label: 'Still to import' },
] as const;

function countOutcomes({ outcomes }: ImportRun, eventCount: number): Counts {
  const remaining = eventCount - outcomes.size;
  const counts = { imported: 0, already_present: 0, rejected: 0, remaining };
  for (const outcome of outcomes.values()) counts[outcome] += 1;
  return counts;
}

function getHeadline(run: ImportRun, counts: Counts): ComponentProps<typeof EmptyState> {
  if (run.isRunning) {
    const message = run.isRetrying
      ? 'This is taking longer than usual. Trying again…'
      : 'Keep Daybraid open until it finishes.';
    return { icon: FileUp, title: 'Importing…', message };
  }
  if (counts.remaining > 0) {
    const message = run.errorMessage ?? 'The events added so far stay in your calendar.';
    return { icon: Pause, tone: 'warning', title: 'Import paused', message };
  }
  if (counts.imported > 0) {
    return { icon: CalendarCheck, title: `${formatCount(counts.imported, 'event')} added` };
  }
  return counts.rejected > 0
    ? { icon: TriangleAlert, tone: 'danger', title: 'Nothing was added' }
    : { icon: CalendarCheck, title: 'Nothing new to add' };
}

type RunSummaryProps = { run: ImportRun; target: TargetCalendar; eventCount: number };

export function RunSummary({ run, target, eventCount }: RunSummaryProps): ReactElement {
  const { account, source } = target;
  const counts = countOutcomes(run, eventCount);
  const progressText = `${run.outcomes.size} of ${eventCount}`;

  return (
    <>
      <View aria-live="polite">
        <EmptyState {...getHeadline(run, counts)} className="mb-2" />
      </View>
      <ListCard>
        <View
          accessible
          role="progressbar"
          aria-label={`Import progress, ${progressText}`}
          className="gap-2.5 p-3.5"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AccountLabel
              variant="body"
              account={account}
              detail={getSourceName(source, account)}
            />
            <Text variant="detail" color="muted" isTabular>
              {progressText}
            </Text>
          </View>
          <ProgressBar fraction={run.outcomes.size / eventCount} accentColor={account.color} />
        </View>
        {COUNT_ROWS.filter(({ key }) => counts[key] > 0).map(({ key, icon, label }) => (
          <ListRow key={key} icon={icon} label={label} value={String(counts[key])} />
        ))}
      </ListCard>
    </>
  );
}
