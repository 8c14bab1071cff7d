import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import type { Group } from '@/lib/model';

import { ListCard } from './Card';
import { GroupEditorSheet } from './GroupEditorSheet';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useGroupActions } from './useGroupActions';

type GroupMenuProps = {
  group: Group;
  variant: 'round' | 'plain';
  /** Called when the user has confirmed deleting the group. */
  onDelete?: () => void;
};

/** A button with the sheets that rename, recolor, archive and delete `group`. */
export function GroupMenu({ group, variant, onDelete }: GroupMenuProps): ReactElement {
  const { toggleArchived, deleteGroup } = useGroupActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'editor' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${group.name}`}
        variant={variant}
        color={variant === 'plain' ? 'muted' : 'foreground'}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} title={group.name} onClose={closeSheet}>
        <ListCard>
          <ListRow icon={Pencil} label="Rename or recolor" onPress={() => setOpenSheet('editor')} />
          <ListRow
            icon={group.archived ? ArchiveRestore : Archive}
            label={group.archived ? 'Restore' : 'Archive'}
            description={group.archived ? undefined : 'Keeps its items and takes no new ones'}
            trailingIcon={null}
            onPress={() => {
              closeSheet();
              void toggleArchived(group);
            }}
          />
          <ListRow
            icon={Trash2}
            label="Delete group"
            tone="danger"
            onPress={() => {
              closeSheet();
              void deleteGroup(group, onDelete);
            }}
          />
        </ListCard>
      </Sheet>
      <GroupEditorSheet isOpen={openSheet === 'editor'} group={group} onClose={closeSheet} />
    </>
  );
}
