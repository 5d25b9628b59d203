import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';

export function CrashRecovery({ onRestart }: { onRestart: () => void }) {
  const hasRelay = useStore(useStores().feedback, (state) => state.hasRelay);

  return (
    <Screen title="Fairtide">
      <PageScrollView>
        <EmptyState
          icon="lifebuoy"
          title="Something went wrong"
          description="Fairtide hit an error on that screen. Your favorites, offline predictions and settings are still here."
          action={{ label: 'Back to Home', onPress: onRestart }}
        />
        <Card className="flex-row gap-3 p-4">
          <Icon name="shield-check-outline" color="textSecondary" />
          <Text variant="caption" color="textSecondary" className="flex-1">
            {hasRelay
              ? 'A crash report goes to the Fairtide team so they can fix it. '
              : 'A crash report is kept on this phone. '}
            It never includes your position, searches or favorites.
          </Text>
        </Card>
      </PageScrollView>
    </Screen>
  );
}
