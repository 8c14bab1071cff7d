import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useServices } from '@/lib/services';

const EXAMPLES = ['Pay rent by the 1st', 'Lunch tomorrow at noon'];

export function isTypedText(text: string): boolean {
  return text.trim() !== '' && !EXAMPLES.includes(text);
}

type ExamplesProps = { text: string; isDisabled: boolean; onSelect: (example: string) => void };

/** Sentences to try. One replaces the user's own `text` only after a question. */
export function Examples({ text, isDisabled, onSelect }: ExamplesProps): ReactElement {
  const services = useServices();

  async function selectExample(example: string): Promise<void> {
    const dialog = { title: 'Replace your text with this example?', confirmLabel: 'Replace' };
    if (!isTypedText(text) || (await services.confirm(dialog))) onSelect(example);
  }

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-1.5">
      {EXAMPLES.map((example) => (
        <Button
          key={example}
          label={example}
          variant="neutral"
          size="small"
          isDisabled={isDisabled}
          onPress={() => void selectExample(example)}
        />
      ))}
    </View>
  );
}
