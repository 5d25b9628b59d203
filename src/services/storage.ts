import { z } from 'zod';

/** The subset of AsyncStorage that the app uses. A `setItem` call is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Increase with a tested migration whenever a stored shape changes. See docs/storage.md. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

type DocumentReadResult<Data> =
  | { status: 'found'; data: Data; sizeBytes: number }
  | { status: 'absent' }
  /** The stored text is not a valid document. */
  | { status: 'invalid' }
  /** The storage rejected the read, so a valid document may exist. */
  | { status: 'unavailable' };

export function getSizeBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function parseDocument<Data>(
  text: string,
  schema: z.ZodType<Data>,
): DocumentReadResult<Data> {
  try {
    const data = schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
    return { status: 'found', data, sizeBytes: getSizeBytes(text) };
  } catch {
    return { status: 'invalid' };
  }
}

export function readDocument<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Data>,
): Promise<DocumentReadResult<Data>> {
  return storage.getItem(key).then(
    (text) => (text === null ? { status: 'absent' } : parseDocument(text, schema)),
    () => ({ status: 'unavailable' }),
  );
}

export function serializeDocument(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function writeDocument(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  return storage.setItem(key, serializeDocument(data));
}
