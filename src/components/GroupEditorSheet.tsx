import { type ReactElement, useState } from 'react';

import type { Group } from '@/lib/model';
import { getGroupNameError, useGroups, usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { getNextUnusedColor } from '@/lib/theme/palette';

import { Button } from './Button';
import { ColorPicker } from './ColorPicker';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { DISCARD_CHANGES_DIALOG } from './useDiscardGuard';
import { useSave } from './useSave';

type GroupEditorProps = {
  /** The group to rename and recolor. Without it the sheet creates one. */
  group?: Group;
  onClose: () => void;
  /** Called after `onClose`. */
  onCreated?: (group: Group) => void;
};

export function GroupEditorSheet({
  isOpen,
  ...props
}: GroupEditorProps & { isOpen: boolean }): ReactElement | null {
  const { data: groups } = useGroups();
  // Mounting the editor on each opening resets its fields.
  return isOpen && groups ? <GroupEditor groups={groups} {...props} /> : null;
}

function GroupEditor({
  group,
  groups,
  onClose,
  onCreated,
}: GroupEditorProps & { groups: Group[] }): ReactElement {
  const planner = usePlanner();
  const services = useServices();
  const [name, setName] = useState(group?.name ?? '');
  const [color, setColor] = useState(
    () => group?.color ?? getNextUnusedColor(groups.map((other) => other.color)),
  );

  const { save, isSaving, errorMessage, clearError } = useSave(async () => {
    if (group) {
      await planner.groups.update(group.id, { name, color });
      onClose();
    } else {
      const created = await planner.groups.create({ name, color });
      onClose();
      onCreated?.(created);
    }
  });

  const hasUnsavedInput = group ? name !== group.name || color !== group.color : name.trim() !== '';
  // An empty name is reported on Save only. While saving, `groups` can already hold this name.
  const nameError = name === '' || isSaving ? null : getGroupNameError(name, groups, group?.id);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await services.confirm(DISCARD_CHANGES_DIALOG))) onClose();
  }

  return (
    <Sheet
      isOpen
      title={group ? 'Edit group' : 'New group'}
      hasUnsavedInput={hasUnsavedInput}
      onClose={() => void requestClose()}
    >
      <TextField
        label="Name"
        placeholder="Launch, House move, Trip…"
        autoFocus={!group}
        returnKeyType="done"
        value={name}
        error={nameError ?? errorMessage}
        onChangeText={(text) => {
          setName(text);
          clearError();
        }}
        onSubmitEditing={() => void save()}
      />
      <ColorPicker value={color} onChange={setColor} />
      <Button
        label={group ? 'Save' : 'Create group'}
        isDisabled={nameError !== null}
        isLoading={isSaving}
        onPress={() => void save()}
      />
    </Sheet>
  );
}
