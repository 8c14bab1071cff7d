import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { OverlapBanner } from '@/components/OverlapBanner';
import { TaskRow } from '@/components/TaskRow';
import { Text } from '@/components/Text';
import { useOpenUrl } from '@/components/useOpenUrl';
import { findEventOverlaps, getDisplayTitle } from '@/lib/agenda';
import { useTimezone } from '@/lib/clock';
import { getEventDateRange } from '@/lib/date';
import { canReply, READ_ONLY_EXPLANATIONS, REPEATING_EVENT_NOTE } from '@/lib/itemDetails';
import { getJoinUrl, getLocationUrl } from '@/lib/links';
import type { CalendarEvent } from '@/lib/model';
import { openItem } from '@/lib/navigation';
import { useAccountProfile, useItem, useItemsInRange } from '@/lib/planner';

import { useOpenItemLink } from '../hooks/useOpenItemLink';
import { GuestsRow } from './GuestsRow';
import { ReplyCard } from './ReplyCard';

const MAX_LISTED_OVERLAP_COUNT = 3;

type EventProps = { event: CalendarEvent };

export function EventSections({ event }: EventProps): ReactElement {
  const openUrl = useOpenUrl();
  const account = useAccountProfile(event.accountId);
  const joinUrl = account ? getJoinUrl(event, account.email) : null;

  return (
    <>
      {joinUrl !== null && (
        <Button label="Join video call" icon={Video} onPress={() => openUrl(joinUrl)} />
      )}
      {!event.time.allDay && <Overlaps event={event} />}
      {canReply(event) && <ReplyCard event={event} />}
      {event.linkedTaskId !== null && <LinkedTaskCard taskId={event.linkedTaskId} />}
      <EventFacts event={event} />
    </>
  );
}

function Overlaps({ event }: EventProps): ReactElement | null {
  const timeZone = useTimezone();
  const { data } = useItemsInRange(getEventDateRange(event.time, timeZone), timeZone);
  const entries = findEventOverlaps(event, data?.events ?? []);
  const listedEntries = entries.slice(0, MAX_LISTED_OVERLAP_COUNT);
  if (entries.length === 0) return null;

  return (
    <View className="gap-1.5">
      {listedEntries.map((entry, index) => (
        <OverlapBanner
          key={entry.item.id}
          entry={entry}
          remainingCount={
            index === listedEntries.length - 1 ? entries.length - listedEntries.length : 0
          }
          action={{
            label: 'Open',
            'aria-label': `Open ${getDisplayTitle(entry.item)}`,
            onPress: () => openItem(entry.item.id),
          }}
        />
      ))}
    </View>
  );
}

function LinkedTaskCard({ taskId }: { taskId: string }): ReactElement | null {
  const { data: task } = useItem(taskId);
  if (task?.kind !== 'task') return null;
  return (
    <Card>
      <Text variant="overline" className="px-4 pt-3.5">
        Time set aside for
      </Text>
      <TaskRow task={task} showsDate />
    </Card>
  );
}

function EventFacts({ event }: EventProps): ReactElement | null {
  const openLink = useOpenItemLink(event);
  const { location, guests, seriesId, readOnlyReason } = event;
  if (location === '' && guests.length === 0 && seriesId === null && readOnlyReason === null) {
    return null;
  }

  return (
    <ListCard>
      {location !== '' && (
        <ListRow
          icon={MapPin}
          label={location}
          role="link"
          trailingIcon={ArrowUpRight}
          onPress={() => openLink(getLocationUrl(location))}
        />
      )}
      {guests.length > 0 && <GuestsRow guests={guests} />}
      {seriesId !== null && (
        <ListRow
          icon={Repeat}
          label="Repeating event"
          description={
            readOnlyReason === null || canReply(event) ? REPEATING_EVENT_NOTE : undefined
          }
        />
      )}
      {readOnlyReason !== null && (
        <ListRow
          icon={Lock}
          label="View only"
          description={READ_ONLY_EXPLANATIONS[readOnlyReason]}
        />
      )}
    </ListCard>
  );
}
