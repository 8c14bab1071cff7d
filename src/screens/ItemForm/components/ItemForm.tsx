import type { ReactElement, ReactNode } from 'react';
import {
  Controller,
  FormProvider,
  type UseFormReturn,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { GroupChooser } from '@/components/GroupChooser';
import { PriorityChooser } from '@/components/PriorityChooser';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSave } from '@/components/useSave';
import { type ItemFormValues, switchKind } from '@/lib/itemForm';
import type { Item } from '@/lib/model';
import { hasHtmlNotes } from '@/lib/notes';
import type { Draft } from '@/lib/planner';

import { DueCard } from './DueCard';
import { MissingChip } from './MissingChip';
import { ScheduleCard } from './ScheduleCard';
import { SourceRow } from './SourceRow';
import { LocationField, NotesField, TitleField } from './TextFields';

const KIND_OPTIONS = [
  { value: 'event', label: 'Event' },
  { value: 'task', label: 'Task' },
] as const;

type ItemFormProps = {
  form: UseFormReturn<ItemFormValues>;
  title: string;
  /** The zone of the form's wall-clock times. */
  timeZone: string;
  /** The item being edited. Its kind and its calendar or list are fixed. */
  base?: Item;
  /** The fields that the AI left empty. Each is highlighted until it has a value. */
  missingFields?: Draft['missingFields'];
  shouldFocusTitle?: boolean;
  /** Shown before Save. */
  secondaryAction?: ReactNode;
  onSave: (values: ItemFormValues) => Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
};

/** The one form behind Edit, "Add manually" and Draft Review. */
export function ItemForm({
  form,
  title,
  timeZone,
  base,
  missingFields = [],
  shouldFocusTitle = false,
  secondaryAction,
  onSave,
  children,
}: ItemFormProps): ReactElement {
  const { control, getValues, setValue } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { isValid } = useFormState({ control });
  const { save, isSaving, errorMessage } = useSave(() => onSave(getValues()));

  function changeKind(nextKind: Item['kind']): void {
    const { schedule, due } = switchKind(getValues(), nextKind, timeZone);
    setValue('schedule', schedule);
    setValue('due', due);
    setValue('kind', nextKind);
  }

  const footer = (
    <>
      <FieldError message={errorMessage} className="px-1" />
      <View className="flex-row gap-2">
        {secondaryAction}
        <Button
          label="Save"
          className="grow-[6]"
          isDisabled={!isValid}
          isLoading={isSaving}
          onPress={() => void save()}
        />
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader leading="close" title={title} />}
        footer={footer}
        contentClassName="gap-3"
      >
        {children}
        {!base && (
          <SegmentedControl
            label="Type"
            options={KIND_OPTIONS}
            value={kind}
            onChange={changeKind}
          />
        )}
        <TitleField isFlagged={missingFields.includes('title')} shouldFocus={shouldFocusTitle} />
        {kind === 'event' ? (
          <ScheduleCard timeZone={timeZone} event={base?.kind === 'event' ? base : undefined} />
        ) : (
          <DueCard isFlagged={missingFields.includes('due')} />
        )}
        <ListCard>
          <SourceRow kind={kind} isFixed={base !== undefined} />
          <Controller
            control={control}
            name="groupId"
            render={({ field }) => (
              <GroupChooser
                value={field.value}
                onChange={field.onChange}
                placeholder={missingFields.includes('group') ? <MissingChip /> : undefined}
              />
            )}
          />
          <Controller
            control={control}
            name="priority"
            render={({ field }) => (
              <PriorityChooser value={field.value} onChange={field.onChange} />
            )}
          />
        </ListCard>
        {!(base?.kind === 'task' && base.isAssigned) && (
          <NotesField
            isFlagged={missingFields.includes('notes')}
            hasFormatting={base !== undefined && hasHtmlNotes(base.notes, base.kind)}
          />
        )}
        {kind === 'event' && <LocationField />}
      </Screen>
    </FormProvider>
  );
}
