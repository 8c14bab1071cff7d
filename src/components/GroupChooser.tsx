import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useGroups } from '@/lib/planner';

import { Button } from './Button';
import { Chip } from './Chip';
import { Dot } from './Dot';
import { GroupEditorSheet } from './GroupEditorSheet';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';

type GroupChooserProps = {
  value: string | null;
  onChange: (groupId: string | null) => void;
  /** Shown in place of "None". */
  placeholder?: ReactNode;
};

/** A card's "Group" row, with the sheets that choose a group or create one. */
export function GroupChooser({ value, onChange, placeholder }: GroupChooserProps): ReactElement {
  const { data: groups = [] } = useGroups();
  const [openSheet, setOpenSheet] = useState<'options' | 'editor' | null>(null);

  const selectedGroup = groups.find(({ id }) => id === value);
  const options = groups
    .filter((group) => !group.archived || group === selectedGroup)
    .map(({ id, name, color }) => ({ value: id, label: name, leading: <Dot color={color} /> }));

  return (
    <>
      <ListRow
        icon={Folder}
        label="Group"
        value={
          selectedGroup ? (
            <Chip label={selectedGroup.name} accentColor={selectedGroup.color} />
          ) : (
            (placeholder ?? <Text color="muted">None</Text>)
          )
        }
        onPress={() => {
          Keyboard.dismiss();
          setOpenSheet('options');
        }}
      />
      <OptionSheet<string | null>
        isOpen={openSheet === 'options'}
        title="Group"
        subtitle={options.length === 0 ? 'Create a group for a project' : undefined}
        options={[{ value: null, label: 'None', leading: <Dot /> }, ...options]}
        value={selectedGroup?.id ?? null}
        onChange={onChange}
        onClose={() => setOpenSheet(null)}
      >
        <Button
          label="New group"
          icon={Plus}
          variant="tinted"
          onPress={() => setOpenSheet('editor')}
        />
      </OptionSheet>
      <GroupEditorSheet
        isOpen={openSheet === 'editor'}
        onClose={() => setOpenSheet(null)}
        onCreated={({ id }) => onChange(id)}
      />
    </>
  );
}
