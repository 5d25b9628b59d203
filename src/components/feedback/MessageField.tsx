import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { countCharacters, MAX_TEXT_LENGTH } from '@/domain/feedback';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface MessageFieldProps {
  text: string;
  placeholder: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** The counter and error are above the input, where the keyboard does not cover them. */
export function MessageField({ text, placeholder, error, onChangeText }: MessageFieldProps) {
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_TEXT_LENGTH;
  useAnnouncement(error);

  return (
    <View className="gap-2 p-4 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="rowTitle">Message</Text>
        <Text
          variant="caption"
          weight={isTooLong ? 'semibold' : 'regular'}
          color={isTooLong ? 'error' : 'textSecondary'}
        >
          {characterCount.toLocaleString('en-US')} / {MAX_TEXT_LENGTH.toLocaleString('en-US')}
        </Text>
      </View>
      {error !== null && (
        <View role="alert" className="flex-row gap-2">
          <Icon name="alert-circle-outline" size={18} color="error" />
          <Text variant="caption" weight="medium" color="error" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {/* maxLength is omitted because it would cut a pasted text silently. */}
      <TextInput
        aria-label="Message"
        multiline
        textAlignVertical="top"
        value={text}
        placeholder={placeholder}
        onChangeText={onChangeText}
        className={clsx(
          'h-44 rounded-xl border bg-background px-3.5 py-3 font-regular text-[15px]',
          error === null ? 'border-border' : 'border-error',
        )}
      />
    </View>
  );
}
