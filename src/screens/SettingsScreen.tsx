import { useNavigation } from '@react-navigation/native';

import { OfflinePanel } from '@/components/favorites/OfflinePanel';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { UnitsCard } from '@/components/settings/UnitsCard';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/contexts/DependencyProvider';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appVersion } = useDependencies().appInfo;

  return (
    <Screen title="Settings">
      <PageScrollView>
        <SectionTitle>Theme</SectionTitle>
        <ThemePicker />
        <SectionTitle>Units and time</SectionTitle>
        <UnitsCard />
        <SectionTitle>Offline</SectionTitle>
        <OfflinePanel />
        <ListCard>
          <LinkRow
            title="Send feedback"
            subtitle="Tell us what to improve"
            leading={<Icon name="message-text-outline" size={24} color="textSecondary" />}
            onPress={() => navigation.navigate('Feedback')}
          />
          <LinkRow
            title="About and disclaimer"
            subtitle="Your data, sources and credits"
            leading={<Icon name="information-outline" size={24} color="textSecondary" />}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <Text variant="caption" color="textSecondary" className="text-center">
          Fairtide {appVersion} · Predictions from NOAA
        </Text>
      </PageScrollView>
    </Screen>
  );
}
