import { Linking, Pressable, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSnackbar } from '@/hooks/useSnackbar';

interface ExternalLinkProps {
  label: string;
  url: string;
}

export interface InfoSection {
  icon: IconName;
  title: string;
  text: string;
  links?: ExternalLinkProps[];
}

function ExternalLink({ label, url }: ExternalLinkProps) {
  const showSnackbar = useSnackbar();

  function openUrl(): void {
    Linking.openURL(url).catch(() => showSnackbar({ text: `Couldn’t open ${url}` }));
  }

  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={openUrl}
      className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
    >
      <Text weight="medium" color="primary" className="shrink">
        {label}
      </Text>
      <Icon name="open-in-new" size={15} color="primary" />
    </Pressable>
  );
}

export function InfoCard({ sections }: { sections: InfoSection[] }) {
  return (
    <ListCard>
      {sections.map(({ icon, title, text, links }) => (
        <View key={title} className="flex-row gap-3.5 px-4 py-3.5">
          <Icon name={icon} size={26} color="primary" />
          <View className="flex-1">
            <View accessible>
              <Text variant="rowTitle">{title}</Text>
              <Text color="textSecondary">{text}</Text>
            </View>
            {links && (
              <View className="-mb-2.5 items-start">
                {links.map((link) => (
                  <ExternalLink key={link.url} {...link} />
                ))}
              </View>
            )}
          </View>
        </View>
      ))}
    </ListCard>
  );
}
