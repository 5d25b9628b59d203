import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

import { DisclaimerFooter } from '@/components/station/DisclaimerFooter';
import { useTabBarOffset } from '@/hooks/useBottomClearance';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

/**
 * A long list with the disclaimer fixed below it, since few users reach the list's end.
 * On a small phone or with large text the disclaimer would cover too much, so it scrolls.
 */
export function PredictionList<Item>(props: FlashListProps<Item>) {
  const isDisclaimerFixed = !useIsNarrowLayout();
  const disclaimer = (
    <View className="px-1 pt-1" style={{ paddingBottom: useTabBarOffset() }}>
      <DisclaimerFooter />
    </View>
  );
  return (
    <>
      <FlashList
        showsVerticalScrollIndicator={false}
        ListFooterComponent={<View className="pt-3">{!isDisclaimerFixed && disclaimer}</View>}
        {...props}
      />
      {isDisclaimerFixed && <View className="border-t border-border">{disclaimer}</View>}
    </>
  );
}
