import PQueue from 'p-queue';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatCrashReport } from '@/domain/crashReport';
import { feedbackSchema, type AppInfo, type Feedback } from '@/domain/feedback';
import {
  insertItem,
  isPending,
  isQueueFull,
  queuedFeedbackSchema,
  type QueuedFeedback,
} from '@/domain/feedbackQueue';
import type { Clock } from '@/services/clock';
import { installCrashHandler, type GlobalErrorUtils } from '@/services/feedback/crashHandler';
import type { FeedbackClient } from '@/services/feedback/feedbackClient';
import type { NetworkMonitor } from '@/services/networkMonitor';
import { readDocument, writeDocument } from '@/services/storage';

import type { PersistenceContext } from './persistedStore';

const STORAGE_KEY = 'fairtide:feedback';

interface FeedbackContext extends PersistenceContext {
  clock: Clock;
  networkMonitor: NetworkMonitor;
  /** Null in a build without a relay. */
  feedbackClient: FeedbackClient | null;
  errorUtils: GlobalErrorUtils;
  appInfo: AppInfo;
  generateUuid: () => string;
}

interface FeedbackState {
  /** Messages and crash reports, newest first. */
  items: QueuedFeedback[];
  sendingId: string | null;
  hasRelay: boolean;
}

type FeedbackContent = Pick<Feedback, 'category' | 'text' | 'stationId'>;
type SubmitResult = { status: 'stored'; id: string } | { status: 'queueFull' | 'writeFailed' };

interface FeedbackStore extends StoreApi<FeedbackState> {
  /** Resolves once the message is stored; sending follows. Requires a valid `text`. */
  submitMessage(content: FeedbackContent): Promise<SubmitResult>;
  /** Resolves once the report is stored; sending follows. */
  reportCrash(error: unknown): Promise<void>;
  sendPendingItems(): Promise<void>;
  /** Resolves to false when the removal cannot be written. */
  removeItem(id: string): Promise<boolean>;
  restoreItem(item: QueuedFeedback): Promise<void>;
  /** Reports uncaught errors, and sends now and on each reconnect. Returns the stop function. */
  startDelivery(): () => void;
}

/** Does not use loadPersistedStore, because sending and a fatal error must wait for the write. */
export async function loadFeedbackStore(context: FeedbackContext): Promise<FeedbackStore> {
  const { storage, onWriteError, clock, networkMonitor, feedbackClient } = context;
  const document = await readDocument(storage, STORAGE_KEY, z.array(queuedFeedbackSchema));
  if (document.status === 'unavailable') {
    throw new Error(`Storage read failed for key "${STORAGE_KEY}".`);
  }
  const store = createStore<FeedbackState>(() => ({
    items: document.status === 'found' ? document.data : [],
    sendingId: null,
    hasRelay: feedbackClient !== null,
  }));
  const writeQueue = new PQueue({ concurrency: 1 });
  const sendQueue = new PQueue({ concurrency: 1 });

  /** Changes the state only after the write succeeds. Resolves to false when it fails. */
  function updateItems(update: (items: QueuedFeedback[]) => QueuedFeedback[]): Promise<boolean> {
    return writeQueue
      .add(async () => {
        const items = update(store.getState().items);
        if (items === store.getState().items) return true;
        await writeDocument(storage, STORAGE_KEY, items);
        store.setState({ items });
        return true;
      })
      .catch(() => false);
  }

  async function sendItem(id: string): Promise<void> {
    const item = store.getState().items.find((candidate) => candidate.id === id);
    if (!item || !isPending(item) || !feedbackClient || !networkMonitor.isOnline()) return;
    store.setState({ sendingId: id });
    const result = await feedbackClient.sendFeedback(feedbackSchema.parse(item));
    if (result !== 'failed') {
      const sentItem = { ...item, sent: result === 'sent', rejected: result === 'rejected' };
      // After a failed write the item stays pending, and the relay ignores its repeated id.
      await updateItems((items) => items.map((other) => (other.id === id ? sentItem : other)));
    }
    store.setState({ sendingId: null });
  }

  async function sendPendingItems(): Promise<void> {
    const oldestFirstItems = store.getState().items.filter(isPending).reverse();
    await sendQueue.addAll(
      oldestFirstItems.map(
        ({ id }) =>
          () =>
            sendItem(id),
      ),
    );
  }

  async function enqueueItem(item: QueuedFeedback): Promise<boolean> {
    const isStored = await updateItems((items) => insertItem(items, item));
    if (isStored) void sendQueue.add(() => sendItem(item.id), { priority: 1 });
    return isStored;
  }

  function createItem(content: FeedbackContent): QueuedFeedback {
    return queuedFeedbackSchema.parse({
      ...content,
      ...context.appInfo,
      id: context.generateUuid(),
      createdAt: new Date(clock.getTimeMs()).toISOString(),
      sent: false,
      rejected: false,
    });
  }

  async function reportCrash(error: unknown): Promise<void> {
    const text = formatCrashReport(error);
    await enqueueItem(createItem({ category: 'crash', text, stationId: null }));
  }

  return {
    ...store,
    reportCrash,
    sendPendingItems,
    async submitMessage(content) {
      if (isQueueFull(store.getState().items)) return { status: 'queueFull' };
      const item = createItem(content);
      return (await enqueueItem(item))
        ? { status: 'stored', id: item.id }
        : { status: 'writeFailed' };
    },
    async removeItem(id) {
      const isRemoved = await updateItems((items) => items.filter((item) => item.id !== id));
      if (!isRemoved) onWriteError();
      return isRemoved;
    },
    async restoreItem(item) {
      const isRestored = await enqueueItem(item);
      if (!isRestored) onWriteError();
    },
    startDelivery() {
      const uninstallCrashHandler = installCrashHandler(context.errorUtils, reportCrash);
      const unsubscribe = networkMonitor.subscribe(() => void sendPendingItems());
      void sendPendingItems();
      return () => {
        unsubscribe();
        uninstallCrashHandler();
      };
    },
  };
}
