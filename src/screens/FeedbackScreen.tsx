import { useStore } from 'zustand';

import { DeliveryResult } from '@/components/feedback/DeliveryResult';
import { FeedbackForm } from '@/components/feedback/FeedbackForm';
import { MessageList } from '@/components/feedback/MessageList';
import { Button } from '@/components/ui/Button';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/contexts/DependencyProvider';
import { getDeliveryStatus, listMessages, type QueuedMessage } from '@/domain/feedbackQueue';
import { useFeedbackForm } from '@/hooks/useFeedbackForm';
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll';
import type { RootScreenProps } from '@/navigators/routes';

export function FeedbackScreen({ navigation, route }: RootScreenProps<'Feedback'>) {
  const queue = useStore(useStores().feedback);
  const form = useFeedbackForm(route.params?.stationId);
  const { scrollViewRef, handleFieldLayout, handleViewportLayout } = useKeyboardScroll();
  const submittedMessage = listMessages(queue.items).find(({ id }) => id === form.submittedId);

  function submitDraft(): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
    void form.submitDraft();
  }

  function editMessage(message: QueuedMessage): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
    form.editMessage(message);
  }

  // In the header, the keyboard never covers it.
  const sendButton = (
    <Button
      label={queue.hasRelay ? 'Send' : 'Save'}
      isCompact
      isDisabled={form.isSubmitting}
      onPress={submitDraft}
    />
  );

  return (
    <Screen title="Feedback" hasBackButton actions={submittedMessage ? undefined : sendButton}>
      <PageScrollView ref={scrollViewRef} onLayout={handleViewportLayout}>
        {submittedMessage ? (
          <DeliveryResult
            status={getDeliveryStatus(submittedMessage, queue)}
            onDone={() => navigation.goBack()}
            onEdit={() => editMessage(submittedMessage)}
            onWriteAnother={form.showForm}
          />
        ) : (
          <FeedbackForm
            draft={form.draft}
            error={form.error}
            onChangeText={form.changeText}
            onFieldLayout={handleFieldLayout}
          />
        )}
        <MessageList onEdit={editMessage} />
      </PageScrollView>
    </Screen>
  );
}
