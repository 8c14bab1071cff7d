import { useMutation } from '@tanstack/react-query';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MailX from 'lucide-react-native/icons/mail-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader, ScreenTitle } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { describeImportError } from '@/lib/calendarImport/errorText';
import { type ImportFile, previewFile } from '@/lib/calendarImport/preview';
import { useTimezone } from '@/lib/clock';
import { usePlanner, useSyncStatus } from '@/lib/planner';
import { type PickedFile, useServices } from '@/lib/services';

import { OfflineNote } from './OfflineNote';

export function FileStep({ onRead }: { onRead: (file: ImportFile) => void }): ReactElement {
  const planner = usePlanner();
  const services = useServices();
  const timezone = useTimezone();
  const isOffline = useSyncStatus((status) => status.isOffline);

  const preview = useMutation({
    mutationFn: (file: PickedFile) => previewFile(planner.api, file, timezone),
    onSuccess: (file) => onRead(file),
  });
  const picker = useMutation({
    mutationFn: () => services.pickFile(),
    onMutate: () => preview.reset(),
    onSuccess: (file) => {
      if (file) preview.mutate(file);
    },
  });
  const error = picker.error ?? preview.error;

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          {isOffline && <OfflineNote />}
          {error && !isOffline && (
            <Banner icon={TriangleAlert} tone="danger" message={describeImportError(error)} />
          )}
          <Button
            label={preview.isPending ? 'Reading the file…' : 'Choose a file'}
            isDisabled={isOffline}
            isLoading={preview.isPending}
            onPress={() => picker.mutate()}
          />
        </>
      }
    >
      <ScreenTitle>Import events</ScreenTitle>
      {preview.isPending ? (
        <>
          <SectionHeader variant="overline" title={preview.variables.name} />
          <SkeletonRows rowCount={5} />
        </>
      ) : (
        <Introduction />
      )}
    </Screen>
  );
}

function Introduction(): ReactElement {
  return (
    <>
      <EmptyState
        icon={FileUp}
        title="A ticket, a trip, a school term"
        message={
          'Choose an .ics file from Google, Outlook or Apple, of up to 5\u00A0MB and 2,000 events.'
        }
        className="mb-2"
      />
      <ListCard>
        <ListRow icon={ListChecks} label="You pick the events and the calendar" />
        <ListRow icon={MailX} label="Nobody is invited or emailed" />
        <ListRow icon={CopyCheck} label="A second import adds no duplicates" />
      </ListCard>
    </>
  );
}
