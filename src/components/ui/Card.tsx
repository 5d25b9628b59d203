import { clsx } from 'clsx';
import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-border bg-surface', className)}
      {...props}
    />
  );
}

function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card with a divider between its children. */
export function ListCard({ children, ...props }: ViewProps) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
