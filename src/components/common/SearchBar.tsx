import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchBarProps {
  value: string;
  placeholder: string;
  onChange(value: string): void;
  /** Shown beside the field, typically a FilterButton. */
  children?: ReactNode;
}

export function SearchBar({ value, placeholder, onChange, children }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextInput
          role="searchbox"
          aria-label={t('common.search')}
          value={value}
          placeholder={placeholder}
          maxLength={100}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={onChange}
          leading={<Icon name="magnify" />}
          trailing={
            value !== '' && (
              <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />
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
