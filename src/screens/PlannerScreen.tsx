import { View } from 'react-native';

import { CachedRangeNotice } from '@/components/planner/CachedRangeNotice';
import { CardSegment } from '@/components/planner/CardSegment';
import { NoMatchState } from '@/components/planner/NoMatchState';
import { PredictionList } from '@/components/planner/PredictionList';
import { QueryCard } from '@/components/planner/QueryCard';
import { RangePlaceholder } from '@/components/planner/RangePlaceholder';
import { ResultRow } from '@/components/planner/ResultRow';
import { ResultsHeading } from '@/components/planner/ResultsHeading';
import { StationLinkGuard } from '@/components/station/StationLinkGuard';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { PLANNER_DAY_COUNT } from '@/domain/planner/query';
import type { StationLink } from '@/domain/stationLink';
import { listDates } from '@/domain/time';
import { formatCount } from '@/domain/units';
import { useLinkVariant } from '@/hooks/useLinkVariant';
import { usePlanner } from '@/hooks/usePlanner';
import type { RootScreenProps } from '@/navigators/routes';

function StationPlanner({ link }: { link: StationLink }) {
  const { station } = link;
  const stationVariant = { station, variant: useLinkVariant(link) };
  const planner = usePlanner(stationVariant);
  const { state, retry, query, changeQuery, search } = planner;
  const coverageText =
    state.status === 'loaded' && state.limitReason !== null
      ? formatCount(listDates(state.dateRange).length, 'saved day')
      : `next ${PLANNER_DAY_COUNT} days`;

  return (
    <Screen title="Find a good time" subtitle={`${station.name} · ${coverageText}`} hasBackButton>
      <PredictionList
        data={search?.results ?? []}
        keyExtractor={(result) => String(result.startMs)}
        renderItem={({ item, index }) =>
          search && (
            <CardSegment index={index} rowCount={search.results.length}>
              <ResultRow
                {...stationVariant}
                query={query}
                result={item}
                searchedRange={search.range}
              />
            </CardSegment>
          )
        }
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            <CachedRangeNotice state={state} onRetry={retry} />
            {state.status !== 'failed' && (
              <>
                <QueryCard {...stationVariant} query={query} onChange={changeQuery} />
                <ResultsHeading {...stationVariant} planner={planner} />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          search ? (
            <Card className="mx-4">
              <NoMatchState
                {...stationVariant}
                query={query}
                nearestMatch={search.nearestMatch}
                onChangeQuery={changeQuery}
              />
            </Card>
          ) : (
            <RangePlaceholder station={station} state={state} onRetry={retry} />
          )
        }
        // A new query replaces every row, and the form must stay where it is.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

export function PlannerScreen({ route }: RootScreenProps<'Planner'>) {
  return (
    <StationLinkGuard params={route.params}>
      {(link) => <StationPlanner key={link.station.id} link={link} />}
    </StationLinkGuard>
  );
}
