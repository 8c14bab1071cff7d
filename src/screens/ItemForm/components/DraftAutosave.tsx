import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { applyValuesToDraft, type ItemFormValues } from '@/lib/itemForm';
import { type Draft, usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

/** Stores each change with `draft`, so that it survives the app being killed. */
export function DraftAutosave({ draft, timeZone }: { draft: Draft; timeZone: string }): null {
  const { drafts } = usePlanner();
  // `compute` compares deeply, so the blur that follows Discard does not store the draft again.
  const values = useWatch({ compute: (formValues: ItemFormValues) => formValues });

  useEffect(() => {
    void reportFailure(drafts.save(applyValuesToDraft(draft, values, timeZone)));
  }, [drafts, draft, values, timeZone]);

  return null;
}
