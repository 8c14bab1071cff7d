import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { countCharacters } from '@/lib/text';

export const MAX_SENTENCE_LENGTH = 500;

type SentenceFieldProps = {
  value: string;
  error: string | undefined;
  isDisabled: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
};

/** Has no `maxLength`, which would cut pasted text without a word. */
export function SentenceField({
  value,
  error,
  isDisabled,
  onChange,
  onSubmit,
}: SentenceFieldProps): ReactElement {
  return (
    <TextField
      label="Describe an event or task"
      isLabelHidden
      placeholder="Describe an event or task"
      variant="lead"
      className="max-h-36 min-h-20"
      multiline
      autoFocus={!isDisabled}
      editable={!isDisabled}
      returnKeyType="go"
      submitBehavior="submit"
      value={value}
      error={error}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      footer={
        <View className="flex-row items-center gap-1.5 pt-1">
          <Icon icon={Lock} size={13} color="muted" />
          <Text variant="detail" color="muted" className="flex-1">
            Only this text and the date are sent
          </Text>
          <Text variant="detail" color={error ? 'danger' : 'muted'} isTabular>
            {`${countCharacters(value)}/${MAX_SENTENCE_LENGTH}`}
          </Text>
        </View>
      }
    />
  );
}
