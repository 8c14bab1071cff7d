import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { DISCARD_CHANGES_DIALOG } from '@/components/useDiscardGuard';
import { useSave } from '@/components/useSave';
import type { Account } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { useServices } from '@/lib/services';

type RenameSheetProps = { account: Account; onClose: () => void };

export function RenameSheet({ account, onClose }: RenameSheetProps): ReactElement {
  const planner = usePlanner();
  const services = useServices();
  const [label, setLabel] = useState(account.label);
  const hasUnsavedInput = label !== account.label;

  const { save, isSaving, errorMessage, clearError } = useSave(async () => {
    await planner.accounts.rename(account.id, label);
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await services.confirm(DISCARD_CHANGES_DIALOG))) onClose();
  }

  return (
    <Sheet
      isOpen
      title="Rename account"
      subtitle={account.email}
      hasUnsavedInput={hasUnsavedInput}
      onClose={() => void requestClose()}
    >
      <TextField
        label="Label"
        placeholder="Work, Personal, Family…"
        autoFocus
        returnKeyType="done"
        value={label}
        error={errorMessage}
        onChangeText={(text) => {
          setLabel(text);
          clearError();
        }}
        onSubmitEditing={() => void save()}
      />
      <Button label="Save" isLoading={isSaving} onPress={() => void save()} />
    </Sheet>
  );
}
