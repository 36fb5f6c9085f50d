import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClassNames } from '@/lib/mergeClassNames';

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClassNames('overflow-hidden rounded-card border border-outline bg-surface', className)}
      {...viewProps}
    />
  );
}

/** A card with a divider between its children. */
export function RowCard({ children, ...viewProps }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <View key={row.key} className={index === 0 ? 'border-outline' : 'border-t border-outline'}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/** One row of a card whose rows a virtualized list renders separately. */
export function CardSegment({
  index,
  rowCount,
  children,
}: {
  index: number;
  rowCount: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'border-x border-b border-outline bg-surface',
        index === 0 && 'rounded-t-card border-t',
        index === rowCount - 1 && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}
