import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CardSegment, ListCard } from '@/components/Card';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader, ScreenTitle } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import type { ImportFile } from '@/lib/calendarImport/preview';
import type { ImportEvent } from '@/lib/calendarImport/types';
import { useSettings, useSyncStatus } from '@/lib/planner';
import { formatCount } from '@/lib/text';

import { type TargetCalendar, useTargetCalendars } from '../hooks/useTargetCalendars';
import { CalendarRow } from './CalendarRow';
import { ImportEventRow } from './ImportEventRow';
import { OfflineNote } from './OfflineNote';
import { SkippedEventRow } from './SkippedEventRow';

type ReviewStepProps = {
  file: ImportFile;
  onChangeFile: () => void;
  onImport: (target: TargetCalendar, events: ImportEvent[]) => void;
};

export function ReviewStep({ file, onChangeFile, onImport }: ReviewStepProps): ReactElement {
  const { name, events, skippedEvents } = file;
  const rows = [...events, ...skippedEvents];
  const isOffline = useSyncStatus((status) => status.isOffline);
  const targets = useTargetCalendars();
  const [sourceId, setSourceId] = useState(useSettings().data?.lastCalendarId);
  const target = targets?.find(({ source }) => source.id === sourceId) ?? targets?.[0];

  const [excludedUids, setExcludedUids] = useState<ReadonlySet<string>>(new Set());
  const selectedEvents = events.filter(({ uid }) => !excludedUids.has(uid));

  function toggleEvent(uid: string): void {
    const nextUids = new Set(excludedUids);
    if (!nextUids.delete(uid)) nextUids.add(uid);
    setExcludedUids(nextUids);
  }

  const selectionAction =
    excludedUids.size === 0
      ? {
          label: 'Select none',
          onPress: () => setExcludedUids(new Set(events.map(({ uid }) => uid))),
        }
      : { label: 'Select all', onPress: () => setExcludedUids(new Set()) };

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader />}
      footer={
        <>
          {isOffline && <OfflineNote />}
          <Button
            label={
              selectedEvents.length > 0
                ? `Import ${formatCount(selectedEvents.length, 'event')}`
                : 'Select events to import'
            }
            isDisabled={isOffline || !target || selectedEvents.length === 0}
            onPress={() => target && onImport(target, selectedEvents)}
          />
        </>
      }
    >
      <List
        data={rows}
        keyExtractor={(row, index) => ('uid' in row ? row.uid : `skipped:${index}`)}
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {'uid' in row ? (
              <ImportEventRow
                event={row}
                isSelected={!excludedUids.has(row.uid)}
                onToggle={() => toggleEvent(row.uid)}
              />
            ) : (
              <SkippedEventRow event={row} />
            )}
          </CardSegment>
        )}
        ListHeaderComponent={
          <>
            <ScreenTitle>Review events</ScreenTitle>
            <ListCard className="mt-4">
              <ListRow icon={FileText} label="File" value={name} onPress={onChangeFile} />
              {targets && (
                <CalendarRow targets={targets} selected={target} onChange={setSourceId} />
              )}
              {skippedEvents.length > 0 && (
                <Banner
                  isFlush
                  icon={TriangleAlert}
                  tone="warning"
                  message={`${formatCount(skippedEvents.length, 'event')} can’t be imported. The end of the list says why.`}
                />
              )}
            </ListCard>
            <SectionHeader title={formatCount(rows.length, 'event')} action={selectionAction} />
          </>
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </Screen>
  );
}
