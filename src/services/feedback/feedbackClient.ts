import axios from 'axios';
import { z } from 'zod';

import type { Feedback } from '@/domain/feedback';

/** A `failed` request may succeed later; a `rejected` one cannot. */
export type SendResult = 'sent' | 'rejected' | 'failed';

export interface FeedbackClient {
  /** Sends one request. Never rejects. */
  sendFeedback(feedback: Feedback): Promise<SendResult>;
}

const REQUEST_TIMEOUT_MS = 15_000;
const REJECTION_STATUSES = [400, 413];

/** `relayUrl` is the relay's base URL, without the /feedback path. */
export function createHttpFeedbackClient(relayUrl: string): FeedbackClient {
  const httpClient = axios.create({
    baseURL: relayUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return {
    sendFeedback: (feedback) =>
      httpClient.post<unknown>('/feedback', feedback).then(
        ({ status, data }) => {
          if (REJECTION_STATUSES.includes(status)) return 'rejected';
          // A captive portal also answers 200, so success requires the relay's receipt.
          const receiptSchema = z.object({ id: z.literal(feedback.id) });
          return status === 200 && receiptSchema.safeParse(data).success ? 'sent' : 'failed';
        },
        () => 'failed',
      ),
  };
}
