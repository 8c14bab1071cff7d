import { useDateFormatter } from '@/components/useDateFormatter';
import { getDisplayTitle } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import { hasOtherGuests } from '@/lib/itemDetails';
import type { CalendarEvent, TimedEventTime } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { offerUndo } from '@/lib/toast';

/** Saves a dragged time with Undo. It asks first when guests get an email, which Undo cannot recall. */
export function useRescheduleEvent(): (
  event: CalendarEvent,
  time: TimedEventTime,
) => Promise<void> {
  const { confirm } = useServices();
  const planner = usePlanner();
  const formatter = useDateFormatter();
  const today = useToday();

  return async (event, time) => {
    const timeText = formatter.formatEventTime(time, today);
    const isConfirmed =
      !hasOtherGuests(event) ||
      (await confirm({
        title: `Reschedule “${getDisplayTitle(event)}”?`,
        message: `Guests will be told the new time: ${timeText}.`,
        confirmLabel: 'Reschedule',
      }));
    if (!isConfirmed) return;

    const scope = event.seriesId === null ? '' : ' (this event only)';
    await offerUndo(`Rescheduled: ${timeText}${scope}`, planner.items.moveEvent(event, time));
  };
}
