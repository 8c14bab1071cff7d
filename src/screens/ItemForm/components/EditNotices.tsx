import Globe from 'lucide-react-native/icons/globe';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { getForeignZoneName, hasOtherGuests, REPEATING_EVENT_NOTE } from '@/lib/itemDetails';
import type { CalendarEvent } from '@/lib/model';

type EditNoticesProps = { event: CalendarEvent; timeZone: string };

/** Says whom and what an edit of `event` affects. */
export function EditNotices({ event, timeZone }: EditNoticesProps): ReactElement | null {
  const zoneName = getForeignZoneName(event.time, timeZone);
  const notices = [
    hasOtherGuests(event) && {
      icon: Users,
      message: 'Guests will be told about changes, except to group and priority.',
    },
    event.seriesId !== null && { icon: Repeat, message: REPEATING_EVENT_NOTE },
    zoneName !== null && {
      icon: Globe,
      message: `Shown in your time. The event keeps its ${zoneName} time zone.`,
    },
  ].filter((notice) => notice !== false);

  if (notices.length === 0) return null;
  return (
    <View className="gap-1.5">
      {notices.map((notice) => (
        <Banner key={notice.message} {...notice} />
      ))}
    </View>
  );
}
