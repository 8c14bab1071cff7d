import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { GroupChooser } from '@/components/GroupChooser';
import { ListRow } from '@/components/ListRow';
import { PriorityChooser } from '@/components/PriorityChooser';
import { Switch } from '@/components/Switch';
import { useTimezone, useToday } from '@/lib/clock';
import { getEventDateRange } from '@/lib/date';
import type { Item, PlainDate } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

function canBeFocus(item: Item, today: PlainDate, timeZone: string): boolean {
  if (item.kind === 'task') return !item.completed;
  const { startDate, endDate } = getEventDateRange(item.time, timeZone);
  return item.reply !== 'declined' && startDate <= today && today < endDate;
}

/** The fields that every item has, including one that is read-only in Google. */
export function PlanningCard({ item }: { item: Item }): ReactElement {
  const { items } = usePlanner();
  const today = useToday();
  const timeZone = useTimezone();

  return (
    <ListCard>
      <GroupChooser
        value={item.groupId}
        onChange={(groupId) => void reportFailure(items.update(item, { groupId }))}
      />
      <PriorityChooser
        value={item.priority}
        onChange={(priority) => void reportFailure(items.update(item, { priority }))}
      />
      {canBeFocus(item, today, timeZone) && (
        <ListRow
          icon={Pin}
          label="Do first today"
          accessory={
            <Switch
              label="Do first today"
              value={item.focusDate === today}
              onChange={(isOn) => void reportFailure(items.setFocus(isOn ? item.id : null, today))}
            />
          }
        />
      )}
    </ListCard>
  );
}
