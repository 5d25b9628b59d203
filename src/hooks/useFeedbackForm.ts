import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import { findTextError } from '@/domain/feedback';
import { MAX_UNSENT_MESSAGE_COUNT, type QueuedMessage } from '@/domain/feedbackQueue';

const SUBMIT_ERRORS = {
  queueFull: `${MAX_UNSENT_MESSAGE_COUNT} earlier messages haven’t been sent. Send or delete one below, then try again.`,
  writeFailed: 'Couldn’t save your message. Free some space on your phone, then try again.',
};
const OVERSIZED_PASTE_ERROR = 'That text is too long to paste. Copy a shorter part.';

/** `linkedStationId` is attached to the draft when the catalog has that station. */
export function useFeedbackForm(linkedStationId: string | undefined) {
  const { catalog, feedback, feedbackDraft } = useStores();
  const draft = useStore(feedbackDraft);
  const [actionError, setActionError] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submittedId, setSubmittedId] = useState<string | null>(null);

  useLayoutEffect(() => {
    const station = linkedStationId ? catalog.getState().findStation(linkedStationId) : undefined;
    feedbackDraft.openDraft(station?.id ?? null);
  }, [catalog, feedbackDraft, linkedStationId]);

  async function submitDraft(): Promise<void> {
    const textError = findTextError(draft.text);
    setActionError(textError);
    if (textError !== null) return;
    setIsSubmitting(true);
    const result = await feedback.submitMessage(draft);
    setIsSubmitting(false);
    if (result.status === 'stored') {
      Keyboard.dismiss();
      feedbackDraft.clearDraft();
      setSubmittedId(result.id);
    } else {
      setActionError(SUBMIT_ERRORS[result.status]);
    }
  }

  function showForm(): void {
    setActionError(null);
    setSubmittedId(null);
  }

  return {
    draft,
    // Blank text is an error only after an attempt to send it.
    error: actionError ?? (draft.text.trim() === '' ? null : findTextError(draft.text)),
    isSubmitting,
    /** The message whose delivery status replaces the form. */
    submittedId,
    submitDraft,
    showForm,
    changeText(text: string) {
      setActionError(feedbackDraft.setText(text) ? null : OVERSIZED_PASTE_ERROR);
    },
    editMessage(message: QueuedMessage) {
      feedbackDraft.appendMessage(message);
      void feedback.removeItem(message.id);
      showForm();
    },
  };
}
