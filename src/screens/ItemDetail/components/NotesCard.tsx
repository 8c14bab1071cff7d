import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useOpenUrl } from '@/components/useOpenUrl';
import { toNoteSegments } from '@/lib/notes';

export function NotesCard({ notes }: { notes: string }): ReactElement | null {
  const openUrl = useOpenUrl();
  const segments = useMemo(() => toNoteSegments(notes), [notes]);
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
              onPress={() => openUrl(url)}
            >
              {text}
            </Text>
          ),
        )}
      </Text>
    </Card>
  );
}
