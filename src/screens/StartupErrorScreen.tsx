import { EmptyState } from '@/components/ui/EmptyState';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen title="Fairtide">
      <PageScrollView>
        <EmptyState
          icon="database-alert-outline"
          title="Couldn’t open your saved data"
          description="Nothing was changed. Free some space or restart your phone, then try again."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </PageScrollView>
    </Screen>
  );
}
