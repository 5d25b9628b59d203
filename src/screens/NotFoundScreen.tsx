import { EmptyState } from '@/components/ui/EmptyState';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigators/routes';

export function NotFoundScreen({ navigation }: RootScreenProps<'NotFound'>) {
  return (
    <Screen title="Link" hasBackButton>
      <PageScrollView>
        <EmptyState
          icon="link-variant-off"
          title="This link leads nowhere"
          description="It may be mistyped or cut short."
          action={{
            label: 'Go to Home',
            onPress: () => navigation.popTo('Main', { screen: 'Home' }),
          }}
        />
      </PageScrollView>
    </Screen>
  );
}
