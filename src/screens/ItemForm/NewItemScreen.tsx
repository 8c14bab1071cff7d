import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDiscardGuard } from '@/components/useDiscardGuard';
import { createValuesFromParams, type NewItemParams, toNewItem } from '@/lib/itemForm';
import { goBack } from '@/lib/navigation';
import { usePlanner } from '@/lib/planner';

import { FormLoader, type FormSnapshot } from './components/FormLoader';
import { ItemForm } from './components/ItemForm';
import { useItemForm } from './hooks/useItemForm';
import { saveNewItem } from './saveNewItem';

export function NewItemScreen(): ReactElement {
  const params = useLocalSearchParams<NewItemParams>();
  return (
    <FormLoader title="New item" readSubject={async () => params}>
      {(snapshot) => <NewItemForm {...snapshot} />}
    </FormLoader>
  );
}

function NewItemForm({
  subject: params,
  now,
  timeZone,
  defaultSourceIds: sourceIds,
}: FormSnapshot<NewItemParams>): ReactElement {
  const planner = usePlanner();
  const defaultValues = createValuesFromParams(params, { now, timeZone, sourceIds });
  const form = useItemForm({ defaultValues, timeZone });

  // A title from Quick add is typed text too.
  const hasPresetTitle = defaultValues.title !== '';
  const leave = useDiscardGuard({ hasUnsavedInput: form.formState.isDirty || hasPresetTitle });

  return (
    <ItemForm
      form={form}
      title="New item"
      timeZone={timeZone}
      shouldFocusTitle={!hasPresetTitle}
      onSave={async (values) => {
        await saveNewItem(planner, toNewItem(values, timeZone));
        leave(goBack);
      }}
    />
  );
}
