import { ATTRIBUTION_SECTIONS, PRIVACY_SECTIONS } from '@/components/settings/aboutContent';
import { InfoCard } from '@/components/settings/InfoCard';
import { DisclaimerNotice } from '@/components/station/DisclaimerNotice';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDependencies } from '@/contexts/DependencyProvider';
import type { RootScreenProps } from '@/navigators/routes';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { appVersion } = useDependencies().appInfo;
  return (
    <Screen title="About Fairtide" subtitle={`Version ${appVersion}`} hasBackButton>
      <PageScrollView>
        <SectionTitle>Disclaimer</SectionTitle>
        <DisclaimerNotice />
        <SectionTitle>Your data</SectionTitle>
        <InfoCard sections={PRIVACY_SECTIONS} />
        <SectionTitle>Data sources and credits</SectionTitle>
        <InfoCard sections={ATTRIBUTION_SECTIONS} />
        <Card>
          <LinkRow
            title="GSHHG license"
            subtitle="GNU LGPL 3 and GPL 3, in full"
            leading={<Icon name="scale-balance" size={26} color="primary" />}
            onPress={() => navigation.navigate('License')}
          />
        </Card>
      </PageScrollView>
    </Screen>
  );
}
