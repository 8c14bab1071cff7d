import {
  CalendarBody,
  DraggableEvent,
  type DraggableEventProps,
  DraggingEvent,
  type RenderHourProps,
  type SelectedEventType,
  useDragEvent,
} from '@howljs/calendar-kit';
import { memo, type ReactElement, type Ref, useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useDateFormatter } from '@/components/useDateFormatter';
import { useLocale, useTimezone } from '@/lib/clock';
import { HOUR_MS, toPlainDate } from '@/lib/date';
import { SHADOWS } from '@/lib/theme';

import { type Drop, snapMinutes, toClockTimeOfMinutes } from '../drag';
import type { GridEvent } from '../gridEvents';
import { HOUR_COLUMN_WIDTH } from '../metrics';
import type { DayCount } from '../pages';
import { EventBlock } from './EventBlock';

const LIFTED_STYLE = { borderRadius: 8, borderWidth: 1.5, ...SHADOWS.floating };

const NOW_LINE = (
  <View testID="now-line" className="pointer-events-none -mt-1 mr-1 flex-row items-center">
    <View className="h-2 w-2 rounded-full bg-now" />
    <View className="h-0.5 flex-1 bg-now" />
  </View>
);

// The handles reach outward, so that both can be taken on a short event.
const TOP_HANDLE = (
  <View testID="start-handle" className="absolute -top-8 left-0 h-11 w-11 items-center pt-[26px]">
    <View className="h-3 w-3 rounded-full border-2 border-primary bg-card" />
  </View>
);
const BOTTOM_HANDLE = (
  <View testID="end-handle" className="absolute -bottom-8 right-0 h-11 w-11 items-center pt-1.5">
    <View className="h-3 w-3 rounded-full border-2 border-primary bg-card" />
  </View>
);

export type GridBodyHandle = { readDrop: () => Drop };

type GridBodyProps = { dayCount: DayCount; ref: Ref<GridBodyHandle> };

/** Draws the hours, lines, events and drag handles of the grid in the app's style. */
export const GridBody = memo(function GridBody({ dayCount, ref }: GridBodyProps): ReactElement {
  const timeZone = useTimezone();
  const formatter = useDateFormatter();
  const { uses24HourClock } = useLocale();
  const drag = useDragEvent();

  // The times that calendar-kit derives from these values are wrong in a week with a DST change.
  useImperativeHandle(ref, () => ({
    readDrop() {
      const dragType = drag.dragSelectedType.get();
      return {
        edge: dragType === 'top' || dragType === 'bottom' ? dragType : null,
        date: toPlainDate(drag.roundedDragStartUnix.get() + 12 * HOUR_MS, timeZone),
        startMinutes: drag.roundedDragStartMinutes.get(),
        durationMinutes: drag.roundedDragDuration.get(),
      };
    },
  }));

  const renderers = useMemo(() => {
    const hourLabels = Array.from({ length: 24 }, (_, hour) =>
      uses24HourClock
        ? formatter.formatClockTime(toClockTimeOfMinutes(hour * 60))
        : formatter.formatHour(hour),
    );

    function renderLiftedEvent(event: SelectedEventType | undefined): ReactElement | null {
      return event ? <EventBlock entry={(event as GridEvent).entry} dayCount={dayCount} /> : null;
    }

    return {
      renderEvent: (event: SelectedEventType) => (
        <RestingEvent event={event as GridEvent} dayCount={dayCount} />
      ),
      renderHour: ({ minutes }: RenderHourProps) => <HourLabel text={hourLabels[minutes / 60]} />,
      renderDraggingHour: ({ minutes }: RenderHourProps) => (
        <DragLabel text={formatter.formatClockTime(toClockTimeOfMinutes(snapMinutes(minutes)))} />
      ),
      renderCustomHorizontalLine: ({ index }: { index: number }) =>
        Number.isInteger(index) ? <View className="h-px bg-border" /> : null,
      renderDraggingEvent: () => (
        <DraggingEvent
          renderEvent={renderLiftedEvent}
          containerStyle={LIFTED_STYLE}
          TopEdgeComponent={TOP_HANDLE}
          BottomEdgeComponent={BOTTOM_HANDLE}
        />
      ),
      renderDraggableEvent: (props: DraggableEventProps) => (
        <DraggableEvent
          {...props}
          renderEvent={renderLiftedEvent}
          containerStyle={LIFTED_STYLE}
          TopEdgeComponent={TOP_HANDLE}
          BottomEdgeComponent={BOTTOM_HANDLE}
        />
      ),
    };
  }, [dayCount, formatter, uses24HourClock]);

  return (
    <CalendarBody {...renderers} NowIndicatorComponent={NOW_LINE} showTimeColumnRightLine={false} />
  );
});

/** Leaves an outline while it is dragged. The block stays mounted, since it holds the touch. */
function RestingEvent({ event, dayCount }: { event: GridEvent; dayCount: DayCount }): ReactElement {
  const isDragged = useDragEvent().draggingId === event.id;
  return (
    <>
      <EventBlock entry={event.entry} dayCount={dayCount} isHidden={isDragged} />
      {isDragged && (
        <View className="absolute inset-0 rounded-md border border-dashed border-foreground" />
      )}
    </>
  );
}

function HourLabel({ text }: { text: string | undefined }): ReactElement {
  return (
    <Text
      variant="caption"
      weight="regular"
      color="muted"
      isTabular
      maxFontSizeMultiplier={1.1}
      className="absolute -top-2 pl-3"
      style={{ width: HOUR_COLUMN_WIDTH + 8 }}
    >
      {text}
    </Text>
  );
}

function DragLabel({ text }: { text: string }): ReactElement {
  return (
    <View
      testID="drag-time"
      className="absolute -top-2.5 h-5 items-center justify-center rounded-r-md bg-primary"
      style={{ width: HOUR_COLUMN_WIDTH + 2 }}
    >
      <Text variant="caption" color="on-primary" numberOfLines={1} maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </View>
  );
}
