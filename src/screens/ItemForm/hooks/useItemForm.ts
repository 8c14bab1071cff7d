import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { createItemFormResolver, type ItemFormValues } from '@/lib/itemForm';

type ItemFormOptions = { defaultValues: ItemFormValues; timeZone: string; isEditing?: boolean };

export function useItemForm({
  defaultValues,
  timeZone,
  isEditing = false,
}: ItemFormOptions): UseFormReturn<ItemFormValues> {
  const savedValues = isEditing ? defaultValues : undefined;
  const form = useForm<ItemFormValues>({
    defaultValues,
    mode: 'all',
    resolver: createItemFormResolver({ timeZone, savedValues }),
  });

  // A draft can be invalid from the start, and each kind has rules of its own.
  const { control, trigger } = form;
  const kind = useWatch({ control, name: 'kind' });
  useEffect(() => void trigger(), [kind, trigger]);

  return form;
}
