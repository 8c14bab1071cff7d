import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CardSegment, ListCard } from '@/components/Card';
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

type ReviewStepProps = {
  file: ImportFile;
  onChangeFile: () => void;
  onImport: (target: TargetCalendar, events: ImportEvent[]) => void;
};

export function ReviewStep({ file, onChangeFile, onImport }: ReviewStepProps): ReactElement {
  const { name, events } = file;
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
      <FlashList
        data={events}
        keyExtractor={(event) => event.uid}
        renderItem={({ item: event, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === events.length - 1}>
            <ImportEventRow
              event={event}
              isSelected={!excludedUids.has(event.uid)}
              onToggle={() => toggleEvent(event.uid)}
            />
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
            </ListCard>
            <SectionHeader title={formatCount(events.length, 'event')} action={selectionAction} />
          </>
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </Screen>
  );
}
