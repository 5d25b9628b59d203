import { View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import { CATEGORY_LABELS, MESSAGE_CATEGORIES, type MessageCategory } from '@/domain/feedback';
import type { FeedbackDraft } from '@/stores/feedbackDraftStore';

import { AttachedStation } from './AttachedStation';
import { MessageField } from './MessageField';

const PLACEHOLDERS: Record<MessageCategory, string> = {
  problem: 'What were you doing, and what went wrong?',
  wrongData: 'Which day and time, and what did you see on the water?',
  idea: 'What would make Fairtide more useful to you?',
  other: 'What’s on your mind?',
};

interface FeedbackFormProps {
  draft: FeedbackDraft;
  error: string | null;
  onChangeText: (text: string) => void;
  onFieldLayout: (event: LayoutChangeEvent) => void;
}

export function FeedbackForm({ draft, error, onChangeText, onFieldLayout }: FeedbackFormProps) {
  const { feedback, feedbackDraft } = useStores();
  const hasRelay = useStore(feedback, (state) => state.hasRelay);

  return (
    <>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {MESSAGE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={CATEGORY_LABELS[category]}
            accessibilityLabel={`Category: ${CATEGORY_LABELS[category]}`}
            isSelected={category === draft.category}
            onPress={() => feedbackDraft.setCategory(category)}
          />
        ))}
      </View>
      <ListCard onLayout={onFieldLayout}>
        <MessageField
          text={draft.text}
          placeholder={PLACEHOLDERS[draft.category]}
          error={error}
          onChangeText={onChangeText}
        />
        {draft.stationId !== null && <AttachedStation stationId={draft.stationId} />}
      </ListCard>
      <View className="flex-row gap-2 px-1">
        <Icon
          name={hasRelay ? 'shield-check-outline' : 'cellphone'}
          size={18}
          color="textSecondary"
        />
        <Text variant="caption" color="textSecondary" className="flex-1">
          {hasRelay
            ? 'Sent with the app version and phone type (iOS or Android), never your position. For a reply, add your email address to the message.'
            : 'This version of Fairtide can’t send feedback, so messages are kept on this phone.'}
        </Text>
      </View>
    </>
  );
}
