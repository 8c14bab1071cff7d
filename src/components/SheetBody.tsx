import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IsInSheetContext } from './Input';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

export type SheetBodyProps = {
  title: string;
  subtitle?: string;
  /** Shown at the end of the title's line. */
  headerAccessory?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

export function SheetBody({
  title,
  subtitle,
  headerAccessory,
  footer,
  onEscape,
  children,
}: SheetBodyProps & { onEscape: () => void }): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View role="dialog" aria-label={title} onAccessibilityEscape={onEscape} className="flex-1">
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* The sheet takes its height from this content, so the padding includes the footer. */}
        <View className="gap-3 px-4" style={{ paddingBottom: footer ? footerHeight : bottomInset }}>
          <View>
            <View className="min-h-9 flex-row items-center justify-between gap-3">
              <Text role="heading" variant="section" numberOfLines={2} className="shrink">
                {title}
              </Text>
              {headerAccessory}
            </View>
            {subtitle ? (
              <Text variant="detail" color="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          className="absolute inset-x-0 bottom-0 gap-3 bg-sheet px-4 pt-3"
          style={{ paddingBottom: bottomInset }}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}
