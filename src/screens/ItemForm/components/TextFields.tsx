import MapPin from 'lucide-react-native/icons/map-pin';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ComponentProps, ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { ItemFormValues } from '@/lib/itemForm';

import { MissingChip } from './MissingChip';

/** A longer title is set smaller, so that its error stays in view on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 60;

type FlagProps = {
  /** Whether the AI left the field empty. */
  isFlagged?: boolean;
};

type FormTextFieldProps = ComponentProps<typeof TextField> &
  FlagProps & { name: 'title' | 'location' | 'notes' };

function FormTextField({ name, isFlagged = false, ...props }: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<ItemFormValues, typeof name>({ name });
  const isEmpty = field.value === '';
  // An empty field is not an error until the user has been in it.
  const isPristine = isEmpty && !fieldState.isTouched && !fieldState.isDirty;
  const isMissing = isFlagged && isEmpty;
  return (
    <TextField
      multiline
      scrollEnabled={false}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={isPristine ? undefined : fieldState.error?.message}
      isHighlighted={isMissing}
      labelAccessory={isMissing ? <MissingChip /> : undefined}
      {...props}
    />
  );
}

export function TitleField({
  isFlagged,
  shouldFocus,
}: FlagProps & { shouldFocus: boolean }): ReactElement {
  const title = useWatch<ItemFormValues, 'title'>({ name: 'title' });
  return (
    <FormTextField
      name="title"
      label="Title"
      placeholder="What’s planned?"
      variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'subtitle'}
      maxFontSizeMultiplier={1.4}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      autoFocus={shouldFocus}
      isFlagged={isFlagged}
    />
  );
}

type NotesFieldProps = FlagProps & {
  /** Whether the saved notes are HTML, which the field shows and saves as text. */
  hasFormatting: boolean;
};

export function NotesField({ isFlagged, hasFormatting }: NotesFieldProps): ReactElement {
  return (
    <FormTextField
      name="notes"
      label="Notes"
      placeholder="Notes"
      icon={TextAlignStart}
      isLabelHidden
      isFlagged={isFlagged}
      footer={
        hasFormatting && (
          <Text variant="detail" color="muted" className="pl-8">
            Changing these notes removes their formatting.
          </Text>
        )
      }
    />
  );
}

export function LocationField(): ReactElement {
  return (
    <FormTextField
      name="location"
      label="Location"
      placeholder="Location"
      icon={MapPin}
      isLabelHidden
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
