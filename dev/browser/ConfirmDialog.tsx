import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { ConfirmOptions } from '@/lib/services';
import type { DialogProps } from '@/lib/services/createDialog';

const BUTTON_CLASS = 'min-h-12 items-center justify-center rounded-full px-4 active:opacity-70';

/** Stands in for `Alert`, which does nothing in a browser. */
export function ConfirmDialog({
  request,
  onClose,
}: DialogProps<ConfirmOptions, true>): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  return (
    <View className="absolute inset-0 items-center justify-center p-8">
      <View className="absolute inset-0 bg-scrim opacity-40" />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-80 gap-2 rounded-sheet border border-border bg-card p-5"
      >
        <Text role="heading" className="font-display text-section text-foreground">
          {title}
        </Text>
        {message ? <Text className="text-body text-muted">{message}</Text> : null}
        <Pressable
          role="button"
          onPress={() => onClose(true)}
          className={`${BUTTON_CLASS} mt-3 ${isDestructive ? 'bg-danger-tint' : 'bg-primary'}`}
        >
          <Text
            className={`text-row font-semibold ${isDestructive ? 'text-danger' : 'text-on-primary'}`}
          >
            {confirmLabel}
          </Text>
        </Pressable>
        <Pressable
          role="button"
          onPress={() => onClose(null)}
          className={`${BUTTON_CLASS} bg-fill`}
        >
          <Text className="text-row font-semibold text-foreground">{cancelLabel}</Text>
        </Pressable>
      </View>
    </View>
  );
}
