import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

// FlashList would otherwise hold the scroll position on a row of the previous result.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A list below a search field. Takes taps with the keyboard open; new `data` starts at the top. */
export function SearchResultList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.data]);

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      {...props}
    />
  );
}
