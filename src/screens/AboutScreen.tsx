import { ATTRIBUTION_SECTIONS, PRIVACY_SECTIONS } from '@/components/settings/aboutContent';
import { InfoCard } from '@/components/settings/InfoCard';
import { DisclaimerNotice } from '@/components/station/DisclaimerNotice';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDependencies } from '@/contexts/DependencyProvider';

export function AboutScreen() {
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
      </PageScrollView>
    </Screen>
  );
}
