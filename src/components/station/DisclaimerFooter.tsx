import { Text } from '@/components/ui/Text';
import { SHORT_DISCLAIMER } from '@/domain/disclaimer';

export function DisclaimerFooter() {
  return (
    <Text variant="caption" color="textSecondary" className="mt-1 px-3 text-center">
      {SHORT_DISCLAIMER}
    </Text>
  );
}
