import { useSave } from '@/components/useSave';
import type { DayPlan } from '@/lib/agenda';
import { useTimezone, useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import { goBack } from '@/lib/navigation';
import { usePlanner } from '@/lib/planner';
import { formatCount } from '@/lib/text';
import { offerUndo } from '@/lib/toast';

/** Writes the blocks and the moves, closes the sheet and offers one Undo for both. */
export function useSavePlan(plan: DayPlan, movesUnscheduled: boolean): ReturnType<typeof useSave> {
  const planner = usePlanner();
  const timezone = useTimezone();
  const tomorrow = addDays(useToday(), 1);

  const blocks = plan.blocks.map(({ task, interval }) => ({
    task,
    time: { allDay: false as const, timezone, ...interval },
  }));
  // Without a block, the move is all that the confirm button does.
  const shouldMove = movesUnscheduled || blocks.length === 0;
  const movedTasks = shouldMove ? plan.unscheduled.map(({ task }) => task) : [];

  return useSave(async () => {
    const undo = await planner.items.savePlan(blocks, movedTasks, tomorrow);

    const results = [];
    if (blocks.length > 0) results.push(`${formatCount(blocks.length, 'block')} added`);
    if (movedTasks.length > 0) {
      results.push(`${formatCount(movedTasks.length, 'task')} moved to tomorrow`);
    }

    goBack();
    await offerUndo(results.join(', '), Promise.resolve(undo));
  });
}
