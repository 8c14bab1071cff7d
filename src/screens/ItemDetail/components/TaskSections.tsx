import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useTaskActions } from '@/components/useTaskActions';
import type { Task } from '@/lib/model';

export function TaskSections({ task }: { task: Task }): ReactElement {
  const { toggleCompleted } = useTaskActions();
  return (
    <>
      <Button
        label={task.completed ? 'Mark as not done' : 'Mark as done'}
        icon={task.completed ? Undo2 : Check}
        variant={task.completed ? 'neutral' : 'primary'}
        onPress={() => void toggleCompleted(task)}
      />
      {(task.parentTitle !== null || task.isAssigned) && (
        <ListCard>
          {task.parentTitle !== null && (
            <ListRow icon={CornerDownRight} label={`Part of ${task.parentTitle}`} />
          )}
          {task.isAssigned && (
            <ListRow
              icon={FileText}
              label="Assigned to you"
              description="It comes from a document or chat, so it has no notes."
            />
          )}
        </ListCard>
      )}
    </>
  );
}
