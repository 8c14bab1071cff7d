import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';

/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;

// Rows that arrive above the first visible one must show, not push the header off screen.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

export type ListRef<Row> = FlashListRef<Row>;

/** The app's virtualized list. Its first frame holds only the visible rows. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<ListRef<Row>> }): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <FlashList
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      onLoad={() => setIsLoaded(true)}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      {...props}
    />
  );
}
