import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDictation } from '../../hooks/useDictation';
import { capitalizeFirstLetter } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { TextInput } from '../common/TextInput';

const MAX_NOTES_LENGTH = 4000;
/** About what one line holds beside two buttons on a small phone. */
const COMPACT_LINE_LENGTH = 24;

interface NotesInputProps {
  label: string;
  value: string;
  onChange(value: string): void;
  placeholder?: string;
  /** Starts one line high. */
  isCompact?: boolean;
  hasError?: boolean;
  /** Shown after the microphone button. */
  trailing?: ReactNode;
}

function appendPhrase(text: string, phrase: string): string {
  const startsSentence = /(^|[.!?\n])\s*$/.test(text);
  const separator = /\S$/.test(text) ? ' ' : '';
  const addition = startsSentence ? capitalizeFirstLetter(phrase) : phrase;
  return `${text}${separator}${addition}`.slice(0, MAX_NOTES_LENGTH);
}

export function NotesInput({
  label,
  value,
  onChange,
  isCompact,
  trailing,
  ...inputProps
}: NotesInputProps): ReactNode {
  const { t } = useTranslation();
  const { isAvailable, isListening, partialText, start, stop } = useDictation({
    onPhrase: phrase => onChange(appendPhrase(value, phrase)),
  });
  const isOneLine = isCompact && value.length <= COMPACT_LINE_LENGTH && !value.includes('\n');

  return (
    <View style={styles.container}>
      <TextInput
        {...inputProps}
        aria-label={label}
        multiline
        // iOS moves a field above the keyboard only if the field itself does not scroll.
        scrollEnabled={false}
        numberOfLines={isOneLine ? 1 : undefined}
        maxLength={MAX_NOTES_LENGTH}
        value={value}
        style={isOneLine && styles.oneLine}
        onChangeText={onChange}
        trailing={
          <View style={styles.buttons}>
            {isAvailable && (
              <IconButton
                icon={isListening ? 'stop-circle' : 'microphone-outline'}
                color={isListening ? 'primaryText' : 'onSurface'}
                label={t(isListening ? 'media.dictation.stop' : 'media.dictation.start')}
                onPress={isListening ? stop : start}
              />
            )}
            {trailing}
          </View>
        }
      />
      {isListening && (
        <Text role="status" variant="secondaryMedium" color="primaryText">
          {partialText || t('media.dictation.listening')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  oneLine: { minHeight: 48, paddingTop: 14 },
  buttons: { flexDirection: 'row', alignSelf: 'flex-start' },
});
