import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchBarProps {
  defaultValue: string;
  placeholder: string;
  /** Called when typing pauses, so that a keystroke renders the field and not the screen's list. */
  onChange(value: string): void;
  /** Shown beside the field, typically a FilterButton. */
  children?: ReactNode;
}

export function SearchBar({
  defaultValue,
  placeholder,
  onChange,
  children,
}: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const search = useDebouncedValue(text);
  useEffect(() => onChange(search), [search, onChange]);

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextInput
          role="searchbox"
          aria-label={t('common.search')}
          value={text}
          placeholder={placeholder}
          maxLength={100}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setText}
          leading={<Icon name="magnify" />}
          trailing={
            text !== '' && (
              <IconButton icon="close" label={t('common.clear')} onPress={() => setText('')} />
            )
          }
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  field: { flex: 1 },
});
