import { z } from 'zod';

import { feedbackSchema, type MessageCategory } from './feedback';

export const MAX_UNSENT_MESSAGE_COUNT = 20;
const MAX_SENT_MESSAGE_COUNT = 20;
const MAX_CRASH_REPORT_COUNT = 10;

export const queuedFeedbackSchema = feedbackSchema.extend({
  sent: z.boolean(),
  /** The relay refused the content, so a retry cannot succeed. */
  rejected: z.boolean(),
});
export type QueuedFeedback = z.infer<typeof queuedFeedbackSchema>;

/** An item that the user wrote. */
export type QueuedMessage = QueuedFeedback & { category: MessageCategory };

export type DeliveryStatus = 'sending' | 'sent' | 'waiting' | 'rejected' | 'localOnly';

export function isPending(item: QueuedFeedback): boolean {
  return !item.sent && !item.rejected;
}

function isCrashReport(item: QueuedFeedback): boolean {
  return item.category === 'crash';
}

export function listMessages(items: QueuedFeedback[]): QueuedMessage[] {
  return items.filter((item): item is QueuedMessage => !isCrashReport(item));
}

export function isQueueFull(items: QueuedFeedback[]): boolean {
  return listMessages(items).filter((item) => !item.sent).length >= MAX_UNSENT_MESSAGE_COUNT;
}

function repeatsCrashReport(items: QueuedFeedback[], newItem: QueuedFeedback): boolean {
  return (
    isCrashReport(newItem) &&
    items
      .filter(isCrashReport)
      .some((item) => item.text === newItem.text && item.appVersion === newItem.appVersion)
  );
}

/**
 * Inserts `newItem` into a newest-first queue, unless it repeats a stored crash report.
 * Evicts the oldest crash reports and sent messages beyond their limits, never an unsent message.
 */
export function insertItem(items: QueuedFeedback[], newItem: QueuedFeedback): QueuedFeedback[] {
  if (repeatsCrashReport(items, newItem)) return items;
  const sortedItems = [newItem, ...items].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const sentMessages = listMessages(sortedItems).filter((item) => item.sent);
  const evictedItems = [
    ...sentMessages.slice(MAX_SENT_MESSAGE_COUNT),
    ...sortedItems.filter(isCrashReport).slice(MAX_CRASH_REPORT_COUNT),
  ];
  return sortedItems.filter((item) => !evictedItems.includes(item));
}

export function getDeliveryStatus(
  item: QueuedFeedback,
  { hasRelay, sendingId }: { hasRelay: boolean; sendingId: string | null },
): DeliveryStatus {
  if (item.sent) return 'sent';
  if (item.rejected) return 'rejected';
  if (!hasRelay) return 'localOnly';
  return item.id === sendingId ? 'sending' : 'waiting';
}
