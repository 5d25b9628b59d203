import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import Animated from 'react-native-reanimated';

import { FadeInView } from '@/components/ui/FadeInView';
import { ThemedRefreshControl } from '@/components/ui/ThemedRefreshControl';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { useHeaderScrollHandler } from './HomeContext';
import { HomeStationRow, type HomeStationRowProps } from './HomeStationRow';
import { OfflineNotice } from './OfflineNotice';

const CONTENT_STYLE = { flexGrow: 1, gap: 10, paddingHorizontal: 16, paddingTop: 8 };

interface HomeStationListProps {
  label: string;
  rows: HomeStationRowProps[];
  header: ReactElement | null;
  emptyState: ReactElement;
  /** Runs on pull to refresh, beside the retry of the rows' failed requests. */
  refresh?: () => Promise<void>;
}

function renderRow({ item, index }: ListRenderItemInfo<HomeStationRowProps>) {
  return (
    <FadeInView index={index}>
      <HomeStationRow {...item} />
    </FadeInView>
  );
}

export function HomeStationList({
  label,
  rows,
  header,
  emptyState,
  refresh,
}: HomeStationListProps) {
  const listRef = useRef<FlatList<HomeStationRowProps>>(null);
  useScrollToTop(listRef);
  const handleScroll = useHeaderScrollHandler();
  const refreshProps = usePullToRefresh(refresh);
  const isOnline = useIsOnline();
  const paddingBottom = useBottomClearance();

  return (
    <Animated.FlatList
      ref={listRef}
      aria-label={label}
      data={rows}
      keyExtractor={(row) => row.station.id}
      renderItem={renderRow}
      initialNumToRender={6}
      ListHeaderComponent={
        <>
          {header}
          {!isOnline && rows.length > 0 && <OfflineNotice />}
        </>
      }
      ListEmptyComponent={emptyState}
      refreshControl={<ThemedRefreshControl {...refreshProps} />}
      onScroll={handleScroll}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[CONTENT_STYLE, { paddingBottom }]}
    />
  );
}
