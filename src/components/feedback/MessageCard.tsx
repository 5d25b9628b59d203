import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import { CATEGORY_LABELS } from '@/domain/feedback';
import { isPending, type DeliveryStatus, type QueuedMessage } from '@/domain/feedbackQueue';
import { getCalendarDate } from '@/domain/time';
import { formatRelativeDate } from '@/domain/timeFormat';
import { useDeviceTimeZone, useToday } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSnackbar } from '@/hooks/useSnackbar';

import { DELIVERY_PRESENTATIONS } from './deliveryPresentation';

const COLLAPSED_LINE_COUNT = 3;

interface MessageCardProps {
  message: QueuedMessage;
  status: DeliveryStatus;
  onEdit: () => void;
}

export function MessageCard({ message, status, onEdit }: MessageCardProps) {
  const { feedback } = useStores();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const timeZone = useDeviceTimeZone();
  const today = useToday(timeZone);
  const [isExpanded, setIsExpanded] = useState(false);
  const dateText = formatRelativeDate(
    getCalendarDate(Date.parse(message.createdAt), timeZone),
    today,
  );

  async function retryDelivery(): Promise<void> {
    await feedback.sendPendingItems();
    if (feedback.getState().items.some((item) => item.id === message.id && isPending(item))) {
      showSnackbar({ text: 'Still couldn’t send. Your message is saved for later.' });
    }
  }

  async function deleteMessage(): Promise<void> {
    if (!(await feedback.removeItem(message.id))) return;
    showSnackbar({
      text: 'Message deleted from this phone',
      action: { label: 'Undo', onPress: () => void feedback.restoreItem(message) },
    });
  }

  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="gap-1.5 px-4 pt-3.5 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="rowTitle">{CATEGORY_LABELS[message.category]}</Text>
          <Badge {...DELIVERY_PRESENTATIONS[status].badge} />
        </View>
        <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{message.text}</Text>
      </Pressable>
      <View className="flex-row flex-wrap items-center justify-end py-0.5 pl-4 pr-1">
        <Text variant="caption" color="textSecondary" className="grow basis-32 py-2.5">
          {message.stationId === null
            ? dateText
            : `${dateText} · Station\u00a0${message.stationId}`}
        </Text>
        <View className="flex-row items-center">
          {status === 'waiting' && isOnline && (
            <Button
              label="Try again"
              variant="plain"
              isCompact
              onPress={() => void retryDelivery()}
            />
          )}
          {status !== 'sent' && (
            <IconButton
              icon="pencil-outline"
              label="Edit message"
              variant="plain"
              color="textSecondary"
              isDisabled={status === 'sending'}
              onPress={onEdit}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            label="Delete message"
            variant="plain"
            color="textSecondary"
            isDisabled={status === 'sending'}
            onPress={() => void deleteMessage()}
          />
        </View>
      </View>
    </Card>
  );
}
