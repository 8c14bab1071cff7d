import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Has no padding of its own. */
export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-card ${className}`}
      {...props}
    />
  );
}

/** A card with a hairline between its children. */
export function ListCard({ children, ...props }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type CardSegmentProps = ViewProps & {
  isFirst: boolean;
  isLast: boolean;
  /** Whether a hairline separates the row from the previous one. */
  hasDivider?: boolean;
};

/** One row's share of a card, for virtualized lists, where rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = true,
  className = '',
  ...props
}: CardSegmentProps): ReactElement {
  // Padding replaces an absent border: FlashList ignores a height change of one point.
  const topClasses = `${isFirst ? 'rounded-t-card' : ''} ${isFirst || hasDivider ? 'border-t' : 'pt-px'}`;
  const bottomClasses = isLast ? 'rounded-b-card border-b' : 'pb-px';
  return (
    <View
      className={`overflow-hidden border-x border-border bg-card ${topClasses} ${bottomClasses} ${className}`}
      {...props}
    />
  );
}
