import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { createValuesFromDraft, toNewItem } from '@/lib/itemForm';
import { goBack } from '@/lib/navigation';
import { type Draft, usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

import { DraftAutosave } from './components/DraftAutosave';
import { FormLoader, type FormSnapshot } from './components/FormLoader';
import { ItemForm } from './components/ItemForm';
import { useItemForm } from './hooks/useItemForm';
import { saveNewItem } from './saveNewItem';

const TITLE = 'Review draft';

export function DraftReviewScreen(): ReactElement {
  return (
    <FormLoader title={TITLE} readSubject={({ drafts }) => drafts.getOpen()}>
      {({ subject, ...snapshot }) =>
        subject ? <DraftForm subject={subject} {...snapshot} /> : <NoDraftScreen />
      }
    </FormLoader>
  );
}

function DraftForm({
  subject: draft,
  timeZone,
  defaultSourceIds,
}: FormSnapshot<Draft>): ReactElement {
  const planner = usePlanner();
  const defaultValues = createValuesFromDraft(draft, defaultSourceIds, timeZone);
  const form = useItemForm({ defaultValues, timeZone });

  const discardDraft = () => void reportFailure(planner.drafts.discard());
  const leaveScreen = useDiscardGuard({
    hasUnsavedInput: true,
    title: 'Discard this draft?',
    onDiscard: discardDraft,
  });

  return (
    <ItemForm
      form={form}
      title={TITLE}
      timeZone={timeZone}
      missingFields={draft.missingFields}
      secondaryAction={
        <Button
          label="Discard"
          variant="neutral"
          className="grow"
          onPress={() => {
            discardDraft();
            leaveScreen(goBack);
          }}
        />
      }
      onSave={async (values) => {
        // An item with the draft's id replaces the draft in the same transaction.
        await saveNewItem(planner, { ...toNewItem(values, timeZone), id: draft.id });
        leaveScreen(goBack);
      }}
    >
      <DraftAutosave draft={draft} timeZone={timeZone} />
      <View className="flex-row items-center gap-2 px-0.5">
        <Icon icon={Sparkles} size={16} color="primary" />
        <Text variant="detail" color="muted" className="flex-1">
          {`“${draft.inputText}”`}
        </Text>
      </View>
    </ItemForm>
  );
}

function NoDraftScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" />} contentClassName="justify-center">
      <EmptyState
        icon={Sparkles}
        title="No draft to review"
        message="It was saved or discarded. Quick add turns a sentence into a new one."
        action={{ label: 'Go to today', onPress: () => router.dismissTo('/') }}
        className="mb-16"
      />
    </Screen>
  );
}
