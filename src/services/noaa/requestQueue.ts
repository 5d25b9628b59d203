import PQueue from 'p-queue';

import { MINUTE_MS } from '@/domain/time';
import type { RequestPriority } from '@/services/predictionSource';

interface TaskOptions {
  priority: RequestPriority;
  signal?: AbortSignal;
}

type EnqueueTask = <Result>(task: () => Promise<Result>, options: TaskOptions) => Promise<Result>;

const PRIORITY_RANKS: Record<RequestPriority, number> = { background: 0, row: 1, screen: 2 };

// Each entry limits the requests of its rank and below. The last is the total that NOAA receives;
// the difference between two entries is the capacity that a lower priority can never occupy.
const LIMITS_BY_RANK = [
  { concurrency: 2, intervalCap: 60 },
  { concurrency: 3, intervalCap: 80 },
  { concurrency: 4, intervalCap: 100 },
];

function createAbortError(): Error {
  return Object.assign(new Error('The request was aborted.'), { name: 'AbortError' });
}

/** p-queue needs `throwIfAborted`, which React Native's AbortSignal does not implement. */
function createQueueSignal(signal: AbortSignal): AbortSignal {
  return Object.assign(AbortSignal.any([signal]), {
    throwIfAborted: () => {
      if (signal.aborted) throw createAbortError();
    },
  });
}

/** Limits tasks in flight and per sliding minute. A task aborted while it waits never starts. */
export function createRequestQueue(): EnqueueTask {
  const queues = LIMITS_BY_RANK.map(
    (limits) => new PQueue({ ...limits, interval: MINUTE_MS, strict: true }),
  );

  return (task, { priority, signal }) => {
    const rank = PRIORITY_RANKS[priority];
    const options = { priority: rank, signal: signal && createQueueSignal(signal) };
    const runFromQueue = (index: number): ReturnType<typeof task> =>
      queues[index]?.add(() => runFromQueue(index + 1), options) ?? task();
    // p-queue rejects with `signal.reason`, which is undefined on React Native.
    return runFromQueue(rank).catch((error) => {
      throw signal?.aborted ? createAbortError() : error;
    });
  };
}
