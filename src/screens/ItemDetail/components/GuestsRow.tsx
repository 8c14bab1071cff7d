import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { summarizeReplies } from '@/lib/itemDetails';
import type { Guest } from '@/lib/model';
import { formatCount } from '@/lib/text';

const REPLY_CHIPS = {
  accepted: { label: 'Going', tone: 'primary' },
  tentative: { label: 'Maybe', tone: 'warning' },
  declined: { label: 'Not going', tone: 'danger' },
  needsAction: { label: 'No reply yet', tone: 'neutral' },
} as const;

function describeGuest({ name, email, isOrganizer, isSelf }: Guest): string {
  return [isSelf && 'You', isOrganizer && 'Organizer', name !== '' && email]
    .filter(Boolean)
    .join(' · ');
}

/** Counts the replies, and opens a sheet that lists each guest's. */
export function GuestsRow({ guests }: { guests: Guest[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = formatCount(guests.length, 'guest');
  const summary = summarizeReplies(guests);

  return (
    <>
      <ListRow
        icon={Users}
        label={label}
        value={
          <Text variant="detail" color="muted" className="shrink">
            {summary}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} subtitle={summary} onClose={() => setIsOpen(false)}>
        <ListCard>
          {guests.map((guest) => (
            <ListRow
              key={guest.email}
              label={guest.name || guest.email}
              description={describeGuest(guest)}
              value={<Chip {...REPLY_CHIPS[guest.reply]} />}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
