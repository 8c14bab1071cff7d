import { type ReactElement, type ReactNode, useId } from 'react';

import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonRows } from '@/components/Skeleton';
import type { ItemFormValues } from '@/lib/itemForm';
import type { Instant } from '@/lib/model';
import { type Planner, selectDefaultSource, usePlannerQuery } from '@/lib/planner';
import { useServices } from '@/lib/services';

/** What a form starts from. It stays as it was when the form opened, whatever syncs meanwhile. */
export type FormSnapshot<Subject> = {
  subject: Subject;
  now: Instant;
  timeZone: string;
  defaultSourceIds: ItemFormValues['sourceIds'];
};

type FormLoaderProps<Subject> = {
  title: string;
  readSubject: (planner: Planner) => Promise<Subject>;
  children: (snapshot: FormSnapshot<Subject>) => ReactNode;
};

export function FormLoader<Subject>({
  title,
  readSubject,
  children,
}: FormLoaderProps<Subject>): ReactElement {
  const { clock } = useServices();
  // With no topic and a key of its own, the query runs once for each opening.
  const query = usePlannerQuery([], ['itemForm', useId()], async (planner) => {
    const [subject, sources, settings] = await Promise.all([
      readSubject(planner),
      planner.accounts.listSources(),
      planner.settings.get(),
    ]);
    const defaultSourceIds = {
      event: selectDefaultSource(sources, settings, 'event')?.id ?? null,
      task: selectDefaultSource(sources, settings, 'task')?.id ?? null,
    };
    return { subject, defaultSourceIds, now: clock.getNow(), timeZone: clock.getTimezone() };
  });

  if (query.data) return <>{children(query.data)}</>;
  return (
    <Screen header={<ScreenHeader leading="close" title={title} />} contentClassName="gap-3">
      {query.isError ? (
        <ErrorState onRetry={() => void query.refetch()} className="mb-16 grow" />
      ) : (
        <>
          <SkeletonRows rowCount={1} />
          <SkeletonRows />
        </>
      )}
    </Screen>
  );
}
