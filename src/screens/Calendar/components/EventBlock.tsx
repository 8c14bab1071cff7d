import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text, type TextColor } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { getDisplayTitle, type TimedEntry } from '@/lib/agenda';
import { HOUR_MS } from '@/lib/date';
import { READ_ONLY_EXPLANATIONS } from '@/lib/itemDetails';
import { openItem } from '@/lib/navigation';
import { useAccountProfiles, useItem } from '@/lib/planner';
import { showToast } from '@/lib/toast';

import { useEventColors } from '../hooks/useEventColors';
import { HOUR_HEIGHT } from '../metrics';
import type { DayCount } from '../pages';

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 4;
const MAX_FONT_SCALE = 1.3;
const WEEK_TEXT_STYLE = { fontSize: 11, letterSpacing: -0.2 };

type EventBlockProps = { entry: TimedEntry; dayCount: DayCount; isHidden?: boolean };

/** Fills the box that the grid gives an event, with as many lines as its duration has room for. */
export const EventBlock = memo(function EventBlock({
  entry,
  dayCount,
  isHidden = false,
}: EventBlockProps): ReactElement {
  const { item: event, interval } = entry;
  const colors = useEventColors(event);
  const { fontScale } = useWindowDimensions();

  const height = ((interval.end - interval.start) / HOUR_MS) * HOUR_HEIGHT;
  const lineHeight = LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const lineCount = Math.max(1, Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight));
  const showsDetails = dayCount === 1;
  const titleLineCount = showsDetails ? Math.max(1, lineCount - 1) : lineCount;
  const title = getDisplayTitle(event);
  const { readOnlyReason } = event;

  return (
    <View
      className={`mb-px flex-1 overflow-hidden rounded-md border-l-[3px] ${dayCount === 7 ? 'pl-0.5' : 'pl-1'} ${lineCount === 1 ? 'flex-row items-center gap-2' : 'pt-1'}`}
      style={{
        backgroundColor: colors.background,
        borderLeftColor: colors.stripe,
        opacity: isHidden ? 0 : 1,
      }}
    >
      <View className="max-w-full flex-row gap-1">
        {event.linkedTaskId !== null && dayCount < 7 && <TaskMark taskId={event.linkedTaskId} />}
        {dayCount === 7 ? (
          <WordColumn title={title} lineCount={lineCount} color={colors.text} />
        ) : (
          <Text
            variant="caption"
            color={colors.text}
            numberOfLines={titleLineCount}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="shrink text-left"
          >
            {title}
          </Text>
        )}
      </View>
      {showsDetails && <EventDetails entry={entry} />}
      {readOnlyReason !== null && (
        // The grid can turn dragging off only for all events, so this takes the touch before it.
        <Pressable
          onPress={() => openItem(event.id)}
          onLongPress={() => showToast({ message: READ_ONLY_EXPLANATIONS[readOnlyReason] })}
          className="absolute inset-0 active:bg-fill-strong active:opacity-30"
        />
      )}
    </View>
  );
});

type WordColumnProps = { title: string; lineCount: number; color: TextColor };

/**
 * One word a line, wider than the block, which clips it. In a week's narrow column, wrapping would
 * break inside words and an ellipsis would take half of the letters.
 */
function WordColumn({ title, lineCount, color }: WordColumnProps): ReactElement {
  return (
    <View className="w-48">
      {title.split(/\s+/, lineCount).map((word, index) => (
        <Text
          key={index}
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          className="text-left"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={WEEK_TEXT_STYLE}
        >
          {word}
        </Text>
      ))}
    </View>
  );
}

function TaskMark({ taskId }: { taskId: string }): ReactElement {
  const { data: task } = useItem(taskId);
  const isCompleted = task?.kind === 'task' && task.completed;
  return (
    <View className="pt-0.5">
      <Icon icon={isCompleted ? SquareCheck : Square} size={12} color="primary" />
    </View>
  );
}

function EventDetails({ entry }: { entry: TimedEntry }): ReactElement {
  const { item: event, accountIds, hasOverlap } = entry;
  const formatter = useDateFormatter();
  const accounts = useAccountProfiles();
  const details = [
    hasOverlap && 'Clash',
    ...accounts.filter(({ id }) => accountIds.includes(id)).map(({ label }) => label),
    formatter.formatCompactTimeRange(event.time),
    event.location,
  ];
  return (
    <Text
      variant="caption"
      weight="regular"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="shrink pr-1 text-left"
    >
      {details.filter(Boolean).join(' · ')}
    </Text>
  );
}
