import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatDate, formatTime } from '../../utils/dateFormat';
import type { DateTimeInputProps } from '../core';

/** A date without a clock change, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = '2000-01-01';

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    pattern: 'YYYY-MM-DD',
    formatValue: formatDate,
    // Equal between renders, because Android's dialog resets its selection when the date changes.
    parseValue: (value: string) =>
      dayjs(value || undefined)
        .startOf('day')
        .hour(12),
  },
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    formatValue: formatTime,
    parseValue: (value: string) => dayjs(`${TIME_REFERENCE_DATE}T${value || '08:00'}`),
  },
} as const;

export function DateTimeInput({ mode, value, label, onChange }: DateTimeInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const theme = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, pattern, formatValue, parseValue } = MODES[mode];
  const text = value ? formatValue(value) : t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(date: Date): void {
    setIsOpen(false);
    onChange(dayjs(date).format(pattern));
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={text} style={styles.input} onPress={openPicker}>
        <Text color={value ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} />
      </Touchable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        date={parseValue(value).toDate()}
        locale={`${i18n.language}-CA`}
        is24Hour
        isDarkModeEnabled={theme.dark}
        themeVariant={theme.dark ? 'dark' : 'light'}
        modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onConfirm={confirmValue}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
  },
  value: { flex: 1 },
});
