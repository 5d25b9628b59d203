import { z } from 'zod';

export const MAX_TEXT_LENGTH = 2000;

export const MESSAGE_CATEGORIES = ['problem', 'wrongData', 'idea', 'other'] as const;
export type MessageCategory = (typeof MESSAGE_CATEGORIES)[number];

const FEEDBACK_CATEGORIES = [...MESSAGE_CATEGORIES, 'crash'] as const;
type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  problem: 'Problem',
  wrongData: 'Wrong data',
  idea: 'Idea',
  other: 'Other',
  crash: 'Crash report',
};

/** Counts Unicode code points, without surrounding whitespace. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function truncateText(text: string): string {
  return Array.from(text).slice(0, MAX_TEXT_LENGTH).join('');
}

/** The form shows these messages to the user. */
const textSchema = z
  .string()
  .trim()
  .min(1, 'Write a message first.')
  .refine(
    (text) => countCharacters(text) <= MAX_TEXT_LENGTH,
    'Messages can be up to 2,000 characters. Shorten this one or send it in parts.',
  );

/** The body of POST /feedback. */
export const feedbackSchema = z.object({
  id: z.uuid(),
  category: z.enum(FEEDBACK_CATEGORIES),
  text: textSchema,
  createdAt: z.iso.datetime(),
  stationId: z
    .string()
    .regex(/^[A-Za-z0-9]{1,16}$/)
    .nullable(),
  appVersion: z.string().regex(/^[\w.+-]{1,32}$/),
  platform: z.string().regex(/^[a-z]{1,16}$/),
});
export type Feedback = z.infer<typeof feedbackSchema>;

export type AppInfo = Pick<Feedback, 'appVersion' | 'platform'>;

export function findTextError(text: string): string | null {
  return textSchema.safeParse(text).error?.issues[0]?.message ?? null;
}
