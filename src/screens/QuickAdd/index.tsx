import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FilePen from 'lucide-react-native/icons/file-pen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RouteSheet } from '@/components/Sheet';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useGroups, useOpenDraft, useSyncStatus } from '@/lib/planner';
import { useServices } from '@/lib/services';
import { getLengthError } from '@/lib/text';

import { Examples, isTypedText } from './components/Examples';
import { MAX_SENTENCE_LENGTH, SentenceField } from './components/SentenceField';
import { useDraftRequest } from './hooks/useDraftRequest';

export function QuickAddScreen(): ReactElement {
  const params = useLocalSearchParams<{ groupId?: string; date?: string }>();
  const services = useServices();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const group = useGroups().data?.find(({ id }) => id === params.groupId);
  const { data: openDraft } = useOpenDraft();
  const { requestDraft, cancel, isPending, errorMessage } = useDraftRequest();
  const [text, setText] = useState('');

  const hasUnsavedInput = isTypedText(text);
  const leave = useDiscardGuard({ hasUnsavedInput, title: 'Discard what you typed?' });

  const sentence = text.trim();
  const lengthError = getLengthError(text, MAX_SENTENCE_LENGTH);
  const canSubmit = !isOffline && sentence !== '' && lengthError === undefined;

  async function makeDraft(): Promise<void> {
    if (!canSubmit) return;
    if (openDraft) {
      const isConfirmed = await services.confirm({
        title: 'Replace your unsaved draft?',
        message: `“${openDraft.inputText}” will be discarded.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    if (await requestDraft(sentence, params.groupId)) leave(() => router.replace('/draft'));
  }

  function addManually(): void {
    const formParams = sentence === '' ? params : { ...params, title: sentence };
    leave(() => router.replace({ pathname: '/item/new', params: formParams }));
  }

  return (
    <RouteSheet
      title="Quick add"
      subtitle={group && `Adds to ${group.name}`}
      hasUnsavedInput={hasUnsavedInput}
      headerAccessory={
        <Button label="Add manually" variant="link" size="medium" onPress={addManually} />
      }
    >
      {openDraft && !isPending && (
        <Banner
          icon={FilePen}
          tone="primary"
          message="You have an unsaved draft"
          action={{ label: 'Review', onPress: () => router.replace('/draft') }}
        />
      )}
      <SentenceField
        value={text}
        error={lengthError}
        isDisabled={isOffline || isPending}
        onChange={setText}
        onSubmit={() => void makeDraft()}
      />
      {isOffline && <Banner icon={CloudOff} tone="warning" message="AI drafts need a connection" />}
      {!isOffline && errorMessage !== null && (
        <Banner icon={TriangleAlert} tone="danger" message={errorMessage} />
      )}
      {!isOffline && errorMessage === null && (
        <Examples text={text} isDisabled={isPending} onSelect={setText} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {isPending && <Button label="Cancel" variant="neutral" className="grow" onPress={cancel} />}
        <Button
          {...getSubmitContent(isPending, errorMessage !== null && !isOffline)}
          className="grow-[3]"
          isLoading={isPending}
          isDisabled={!canSubmit && !isPending}
          onPress={() => void makeDraft()}
        />
      </View>
    </RouteSheet>
  );
}

function getSubmitContent(
  isPending: boolean,
  hasFailed: boolean,
): { label: string; icon: typeof Sparkles } {
  if (hasFailed) return { label: 'Retry', icon: RotateCw };
  return { label: isPending ? 'Making draft…' : 'Make draft', icon: Sparkles };
}
