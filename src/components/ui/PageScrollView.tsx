import { clsx } from 'clsx';
import type { Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { useBottomClearance } from '@/hooks/useBottomClearance';

interface PageScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Page content with margins, 12 pt gaps and bottom clearance. `className` styles the content. */
export function PageScrollView({ children, className, ...props }: PageScrollViewProps) {
  const bottomClearance = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // The system's gray indicator cannot be recolored for Night red.
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow"
      {...props}
    >
      <View
        className={clsx('grow gap-3 px-4', className)}
        style={{ paddingBottom: bottomClearance }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
