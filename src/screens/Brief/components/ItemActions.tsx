import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useTaskActions } from '@/components/useTaskActions';
import { getDisplayTitle } from '@/lib/agenda';
import { useToday } from '@/lib/clock';
import { addDays } from '@/lib/date';
import type { Item } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

export function ItemActions({ item }: { item: Item }): ReactElement {
  const planner = usePlanner();
  const today = useToday();
  const { moveTasks } = useTaskActions();
  const title = getDisplayTitle(item);
  const isFocus = item.focusDate === today;

  return (
    <>
      <Button
        label="Do first"
        role="checkbox"
        aria-checked={isFocus}
        aria-label={`Do first: ${title}`}
        icon={Pin}
        variant={isFocus ? 'primary' : 'tinted'}
        size="small"
        onPress={() => void reportFailure(planner.items.setFocus(isFocus ? null : item.id, today))}
      />
      {item.kind === 'task' && item.due !== today && (
        <Button
          label="Move to today"
          aria-label={`Move to today: ${title}`}
          variant="neutral"
          size="small"
          onPress={() => void moveTasks([item], today, 'today')}
        />
      )}
      {item.kind === 'task' && (
        <Button
          label="Move to tomorrow"
          aria-label={`Move to tomorrow: ${title}`}
          variant="neutral"
          size="small"
          onPress={() => void moveTasks([item], addDays(today, 1), 'tomorrow')}
        />
      )}
    </>
  );
}
