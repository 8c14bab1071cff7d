import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { CalendarEvent, Reply } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

const REPLY_OPTIONS: { value: Reply; label: string }[] = [
  { value: 'accepted', label: 'Yes' },
  { value: 'tentative', label: 'Maybe' },
  { value: 'declined', label: 'No' },
];

export function ReplyCard({ event }: { event: CalendarEvent }): ReactElement {
  const { items } = usePlanner();
  return (
    <Card className="gap-2 p-3.5">
      <Text variant="overline" className="px-0.5">
        Going?
      </Text>
      <SegmentedControl
        label="Going?"
        options={REPLY_OPTIONS}
        value={event.reply}
        onChange={(reply) => void reportFailure(items.update(event, { reply }))}
      />
      {event.reply === 'declined' && (
        <Text variant="detail" color="muted" className="px-0.5">
          Declined events are hidden from your day.
        </Text>
      )}
    </Card>
  );
}
