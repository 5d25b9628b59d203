import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeInView } from '@/components/ui/FadeInView';
import type { DeliveryStatus } from '@/domain/feedbackQueue';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { DELIVERY_PRESENTATIONS } from './deliveryPresentation';

interface DeliveryResultProps {
  status: DeliveryStatus;
  onDone: () => void;
  onEdit: () => void;
  onWriteAnother: () => void;
}

export function DeliveryResult({ status, onDone, onEdit, onWriteAnother }: DeliveryResultProps) {
  const { badge, title, description } = DELIVERY_PRESENTATIONS[status];
  useAnnouncement(title);

  return (
    <FadeInView>
      <Card>
        <EmptyState
          icon={badge.icon}
          title={title}
          description={description}
          action={
            status === 'rejected'
              ? { label: 'Edit and resend', onPress: onEdit }
              : { label: 'Done', onPress: onDone }
          }
        >
          <Button label="Write another" variant="plain" isCompact onPress={onWriteAnother} />
        </EmptyState>
      </Card>
    </FadeInView>
  );
}
