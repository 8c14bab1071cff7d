import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusBanners } from '@/components/StatusBanners';
import { Text } from '@/components/Text';
import type { ImportEvent } from '@/lib/calendarImport/types';
import { goBack } from '@/lib/navigation';

import { type ImportRun, useImportRun } from '../hooks/useImportRun';
import { useStopGuard } from '../hooks/useStopGuard';
import type { TargetCalendar } from '../hooks/useTargetCalendars';
import { ImportEventText } from './ImportEventRow';
import { RunSummary } from './RunSummary';

type RunStepProps = { target: TargetCalendar; events: ImportEvent[]; onRestart: () => void };

/** The progress of an import, and then its result. */
export function RunStep({ target, events, onRestart }: RunStepProps): ReactElement {
  const run = useImportRun(target.source, events);
  useStopGuard(run.isRunning);
  const rejectedEvents = events.filter(({ uid }) => run.outcomes.get(uid) === 'rejected');

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader />}
      footer={<RunButtons run={run} eventCount={events.length} onRestart={onRestart} />}
    >
      <StatusBanners accountId={target.account.id} className="px-4" />
      <List
        data={rejectedEvents}
        keyExtractor={(event) => event.uid}
        renderItem={({ item: event, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rejectedEvents.length - 1}>
            <View className="flex-row px-3.5 py-2.5">
              <ImportEventText event={event} />
            </View>
          </CardSegment>
        )}
        ListHeaderComponent={
          <>
            <RunSummary run={run} target={target} eventCount={events.length} />
            {rejectedEvents.length > 0 && (
              <>
                <SectionHeader title="Not accepted" />
                <Text variant="detail" color="muted" className="px-0.5 pb-2.5">
                  Google can’t store their details, or this calendar no longer lets you add events.
                </Text>
              </>
            )}
          </>
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </Screen>
  );
}

type RunButtonsProps = { run: ImportRun; eventCount: number; onRestart: () => void };

function RunButtons({ run, eventCount, onRestart }: RunButtonsProps): ReactElement {
  if (run.isRunning) return <Button variant="neutral" label="Stop" onPress={run.stop} />;
  if (run.outcomes.size < eventCount) {
    return (
      <>
        <Button label="Continue importing" onPress={run.resume} />
        <Button variant="mutedLink" size="medium" label="Leave the rest" onPress={goBack} />
      </>
    );
  }
  return (
    <>
      <Button label="Done" onPress={goBack} />
      <Button variant="link" size="medium" label="Import another file" onPress={onRestart} />
    </>
  );
}
