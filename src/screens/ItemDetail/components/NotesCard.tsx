import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Item } from '@/lib/model';
import { toNoteSegments } from '@/lib/notes';

import { useOpenItemLink } from '../hooks/useOpenItemLink';

export function NotesCard({ item }: { item: Item }): ReactElement | null {
  const openLink = useOpenItemLink(item);
  const segments = useMemo(() => toNoteSegments(item.notes, item.kind), [item.notes, item.kind]);
  if (segments.every(({ text }) => text.trim() === '')) return null;

  return (
    <Card className="gap-1.5 px-4 py-3.5">
      <Text variant="overline">Notes</Text>
      <Text selectable>
        {segments.map(({ text, url }, index) =>
          url === null ? (
            text
          ) : (
            <Text
              key={index}
              role="link"
              color="primary"
              className="underline"
              onPress={() => openLink(url)}
            >
              {text}
            </Text>
          ),
        )}
      </Text>
    </Card>
  );
}
