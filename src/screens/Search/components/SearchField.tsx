import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';

const MAX_TEXT_LENGTH = 200;

type SearchFieldProps = { text: string; onChange: (text: string) => void };

export function SearchField({ text, onChange }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-full border bg-card pl-4 pr-1 ${isFocused ? 'border-primary' : 'border-border'}`}
    >
      <Icon icon={Search} color="muted" />
      <Input
        role="searchbox"
        aria-label="Search events and tasks"
        placeholder="Titles, notes and places"
        value={text}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 flex-1"
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          color="muted"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
