import axios, { isAxiosError } from 'axios';

import { PredictionError } from '@/services/predictionSource';

import type { Query } from './queries';

export interface HttpResponse {
  status: number;
  body: string;
}

const TIMEOUT_MS = 15_000;

/** Resolves for every HTTP status. Rejects with a PredictionError unless `signal` aborts. */
export async function fetchResponse(
  url: string,
  query: Query,
  signal?: AbortSignal,
): Promise<HttpResponse> {
  // On iOS the `timeout` option of axios measures idle time, so a slow body could exceed it.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    const { status, data } = await axios.get<string>(url, {
      params: query,
      responseType: 'text',
      validateStatus: null,
      signal: signal ? AbortSignal.any([signal, deadline.signal]) : deadline.signal,
    });
    return { status, body: data };
  } catch (error) {
    if (signal?.aborted) throw error;
    if (deadline.signal.aborted) {
      throw new PredictionError('timeout', `No complete response within ${TIMEOUT_MS} ms.`);
    }
    const hasResponse = isAxiosError(error) && error.response !== undefined;
    throw new PredictionError(hasResponse ? 'service' : 'offline', `Request failed: ${error}`);
  } finally {
    clearTimeout(timer);
  }
}
