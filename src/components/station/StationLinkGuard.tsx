import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/contexts/DependencyProvider';
import { parseStationLink, type StationLink, type StationLinkParams } from '@/domain/stationLink';

interface StationLinkGuardProps {
  params: StationLinkParams;
  children: (link: StationLink) => ReactNode;
}

/** Renders `children` for valid route parameters, and otherwise a screen that names the fault. */
export function StationLinkGuard({ params, children }: StationLinkGuardProps) {
  const navigation = useNavigation();
  const { findStation } = useStore(useStores().catalog);
  const result = parseStationLink(params, findStation);
  if (result.status === 'valid') return children(result);

  return (
    <Screen title="Station" hasBackButton>
      <PageScrollView>
        <EmptyState
          icon="link-variant-off"
          title={result.title}
          description={result.description}
          action={{
            label: 'Browse stations',
            onPress: () => navigation.navigate('Main', { screen: 'Stations' }, { pop: true }),
          }}
        />
      </PageScrollView>
    </Screen>
  );
}
