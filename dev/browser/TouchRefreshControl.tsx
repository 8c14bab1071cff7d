import { type ReactElement, type TouchEvent, useRef } from 'react';
import { ActivityIndicator, type RefreshControlProps, View } from 'react-native';

import { SHADOWS, useTheme } from '@/lib/theme';

const PULL_DISTANCE = 80;

/** React Native Web renders the scroll view as the child of its refresh control. */
export function TouchRefreshControl(props: RefreshControlProps): ReactElement {
  const { refreshing, onRefresh, children } = props;
  const { colors } = useTheme();
  const startY = useRef<number | null>(null);

  function startPull({ currentTarget, changedTouches }: TouchEvent): void {
    const isAtTop = currentTarget.firstElementChild?.scrollTop === 0;
    startY.current = isAtTop ? (changedTouches[0]?.clientY ?? null) : null;
  }

  function finishPull({ changedTouches }: TouchEvent): void {
    const endY = changedTouches[0]?.clientY ?? 0;
    if (startY.current !== null && endY - startY.current > PULL_DISTANCE) onRefresh?.();
  }

  return (
    <div
      data-testid="refresh-control"
      onTouchStart={startPull}
      onTouchEnd={finishPull}
      className="relative flex min-h-0 flex-1 flex-col"
    >
      {children}
      {refreshing && (
        <View
          className="absolute top-3 self-center rounded-full bg-card p-2"
          style={SHADOWS.floating}
        >
          <ActivityIndicator aria-label="Refreshing" color={colors.primary} />
        </View>
      )}
    </div>
  );
}
