import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';

// FlashList would otherwise hold the scroll position on a row of the previous result.
const NO_SCROLL_ANCHORING = { disabled: true };

interface SearchResultListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item> | null>;
}

/** A list below a search field. It takes taps while the keyboard is open, and new `data` starts at the top. */
export function SearchResultList<Item>({ ref, ...props }: SearchResultListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [props.data]);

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
