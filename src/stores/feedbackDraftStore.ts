import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { MESSAGE_CATEGORIES } from '@/domain/feedback';

import { loadPersistedStore, type PersistenceContext } from './persistedStore';

/** Bounds a paste, in UTF-16 code units: Android cannot read back a stored value above 2 MB. */
const MAX_DRAFT_LENGTH = 50_000;

const draftSchema = z.object({
  category: z.enum(MESSAGE_CATEGORIES),
  text: z.string(),
  stationId: z.string().nullable(),
});
export type FeedbackDraft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: FeedbackDraft = { category: 'problem', text: '', stationId: null };

interface FeedbackDraftStore extends StoreApi<FeedbackDraft> {
  /** Returns false, and keeps the draft, when `text` is too long to store. */
  setText(text: string): boolean;
  setCategory(category: FeedbackDraft['category']): void;
  detachStation(): void;
  /** Prepares the draft for a form that was opened from a station, or from elsewhere (null). */
  openDraft(stationId: string | null): void;
  /** Takes over a queued message for editing, after any text that the draft already has. */
  appendMessage(message: FeedbackDraft): void;
  clearDraft(): void;
}

export async function loadFeedbackDraftStore(
  context: PersistenceContext,
): Promise<FeedbackDraftStore> {
  const store = await loadPersistedStore({
    ...context,
    key: 'fairtide:feedbackDraft',
    schema: draftSchema,
    defaultState: EMPTY_DRAFT,
  });
  const hasText = () => store.getState().text.trim() !== '';

  return {
    ...store,
    setText(text) {
      if (text.length > MAX_DRAFT_LENGTH) return false;
      store.setState({ text });
      return true;
    },
    setCategory: (category) => store.setState({ category }),
    detachStation: () => store.setState({ stationId: null }),
    openDraft(stationId) {
      if (stationId === null) {
        if (!hasText()) store.setState({ stationId });
      } else {
        store.setState(hasText() ? { stationId } : { stationId, category: 'wrongData' });
      }
    },
    appendMessage({ category, text, stationId }) {
      const draft = store.getState();
      store.setState(
        hasText()
          ? { text: `${draft.text}\n\n${text}`, stationId: draft.stationId ?? stationId }
          : { category, text, stationId },
      );
    },
    clearDraft: () => store.setState(EMPTY_DRAFT),
  };
}
