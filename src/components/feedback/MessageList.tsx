import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import { getDeliveryStatus, listMessages, type QueuedMessage } from '@/domain/feedbackQueue';

import { MessageCard } from './MessageCard';

export function MessageList({ onEdit }: { onEdit: (message: QueuedMessage) => void }) {
  const queue = useStore(useStores().feedback);
  const messages = listMessages(queue.items);

  return (
    <>
      <SectionTitle>Your messages</SectionTitle>
      {messages.length === 0 && (
        <Card className="flex-row items-center gap-3 p-4">
          <Icon name="message-text-outline" size={24} color="textSecondary" />
          <Text color="textSecondary" className="flex-1">
            None yet. Each message appears here with its status, even if you write it offline.
          </Text>
        </Card>
      )}
      {messages.map((message) => (
        <MessageCard
          key={message.id}
          message={message}
          status={getDeliveryStatus(message, queue)}
          onEdit={() => onEdit(message)}
        />
      ))}
    </>
  );
}
