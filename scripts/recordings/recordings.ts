import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const indexSchema = z.object({
  responses: z.array(
    z.object({
      file: z.string(),
      endpoint: z.string(),
      query: z.string(),
      http_status: z.number().nullable(),
    }),
  ),
});

export interface Recording {
  file: string;
  endpoint: string;
  query: URLSearchParams;
  status: number;
  body: string;
}

/** Reads `directory`/index.json and the bodies that it lists. An unrecorded status is 200. */
export function readRecordings(directory: string): Recording[] {
  const readText = (file: string) => readFileSync(path.join(directory, file), 'utf8');
  return indexSchema.parse(JSON.parse(readText('index.json'))).responses.map((entry) => ({
    file: entry.file,
    endpoint: entry.endpoint,
    query: new URLSearchParams(entry.query),
    status: entry.http_status ?? 200,
    body: readText(entry.file),
  }));
}

/** Null when the client can receive a body of this form. */
export function getSkipReason({ endpoint, query }: Recording): string | null {
  if (endpoint !== '/api/prod/datagetter') return 'not a prediction endpoint';
  if (query.has('vel_type')) return 'the client never sends vel_type';
  return null;
}
