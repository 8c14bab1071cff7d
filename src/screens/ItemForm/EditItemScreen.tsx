import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingItemScreen } from '@/components/MissingItemScreen';
import { StatusBanners } from '@/components/StatusBanners';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { isEditable } from '@/lib/itemDetails';
import { createValuesFromItem, toItemChanges } from '@/lib/itemForm';
import type { Item } from '@/lib/model';
import { goBack } from '@/lib/navigation';
import { usePlanner } from '@/lib/planner';

import { EditNotices } from './components/EditNotices';
import { FormLoader } from './components/FormLoader';
import { ItemForm } from './components/ItemForm';
import { useItemForm } from './hooks/useItemForm';

export function EditItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader key={id} title="Edit" readSubject={({ items }) => items.get(id)}>
      {({ subject: item, timeZone }) => {
        if (!item) return <MissingItemScreen />;
        if (!isEditable(item)) return <Redirect href={`/item/${id}`} />;
        return <EditItemForm base={item} timeZone={timeZone} />;
      }}
    </FormLoader>
  );
}

/** `base` is the version that the form opened with, so a change synced since then conflicts. */
function EditItemForm({ base, timeZone }: { base: Item; timeZone: string }): ReactElement {
  const planner = usePlanner();
  const defaultValues = createValuesFromItem(base, timeZone);
  const form = useItemForm({ defaultValues, timeZone, isEditing: true });
  const leaveScreen = useDiscardGuard({ hasUnsavedInput: form.formState.isDirty });

  return (
    <ItemForm
      form={form}
      title={`Edit ${base.kind}`}
      timeZone={timeZone}
      base={base}
      onSave={async (values) => {
        await planner.items.update(base, toItemChanges(base, values, timeZone));
        leaveScreen(goBack);
      }}
    >
      <StatusBanners accountId={base.accountId} />
      {base.kind === 'event' && <EditNotices event={base} timeZone={timeZone} />}
    </ItemForm>
  );
}
