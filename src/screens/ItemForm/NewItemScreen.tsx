import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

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
    <FormLoader title="New" readSubject={async () => params}>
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
  const kind = useWatch({ control: form.control, name: 'kind' });

  // A title from Quick add is typed text too.
  const hasPresetTitle = defaultValues.title !== '';
  const leaveScreen = useDiscardGuard({
    hasUnsavedInput: form.formState.isDirty || hasPresetTitle,
  });

  return (
    <ItemForm
      form={form}
      title={`New ${kind}`}
      timeZone={timeZone}
      shouldFocusTitle={!hasPresetTitle}
      onSave={async (values) => {
        await saveNewItem(planner, toNewItem(values, timeZone));
        leaveScreen(goBack);
      }}
    />
  );
}
