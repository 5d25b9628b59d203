import { useState } from 'react';

import { Card, ListCard } from '@/components/ui/Card';
import { LabeledRow } from '@/components/ui/LabeledRow';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { loadLicenseParagraphs, type LicenseId } from '@/services/licenseTexts';

const LICENSE_OPTIONS: { value: LicenseId; label: string }[] = [
  { value: 'lgpl', label: 'LGPL 3' },
  { value: 'gpl', label: 'GPL 3' },
];

// The title, a part's name, or a numbered section such as "0. Additional Definitions."
const HEADING_PATTERN =
  /^(GNU [A-Z ]+ LICENSE |Preamble$|TERMS AND CONDITIONS$|How to Apply |\d+\. )/;

function LicenseParagraph({ text }: { text: string }) {
  if (!HEADING_PATTERN.test(text)) return <Text color="textSecondary">{text}</Text>;
  return (
    <Text role="heading" variant="rowTitle">
      {text}
    </Text>
  );
}

export function LicenseScreen() {
  const [licenseId, setLicenseId] = useState<LicenseId>('lgpl');
  return (
    <Screen title="GSHHG license" subtitle="Map data" hasBackButton>
      <PageScrollView>
        <ListCard>
          <Text className="px-4 py-3.5">
            Some bays and rivers on the map come from GSHHG, by P. Wessel and W. H. F. Smith. Its
            license is the GNU LGPL, version 3 or later, which adds permissions to the GNU GPL.
          </Text>
          <LabeledRow label="License">
            <SegmentedControl
              label="License"
              options={LICENSE_OPTIONS}
              value={licenseId}
              onChange={setLicenseId}
            />
          </LabeledRow>
        </ListCard>
        <Card className="gap-3 p-4">
          {loadLicenseParagraphs(licenseId).map((text, index) => (
            <LicenseParagraph key={index} text={text} />
          ))}
        </Card>
      </PageScrollView>
    </Screen>
  );
}
