import { useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, TOUCH_TARGET } from '../../src/constants/dimensions';
import { FONTS } from '../../src/constants/typography';
import { useAppTheme } from '../../src/hooks/useAppTheme';
import type { DateTimeInputProps } from '../../src/platform/core';
import { formatDate, formatTime } from '../../src/utils/dateFormat';
import { parseTypedDate, parseTypedTime } from '../../src/utils/dateParsing';
import { DateTimePickerButton } from './DateTimePickerButton';

const MODES = {
  date: { formatValue: formatDate, parseText: parseTypedDate },
  time: { formatValue: formatTime, parseText: parseTypedTime },
};

/** A text field, because native date and time fields follow the browser's locale, not the app's. */
export default function DateTimeInput({
  mode,
  value,
  label,
  onChange,
  onBlur,
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  const { formatValue, parseText } = MODES[mode];
  // The typed text gives way to a value that was picked, cleared or set by the form.
  if (typed && typed.value !== value) setTyped(undefined);
  const text = typed?.text ?? (value && formatValue(value));

  function changeText(newText: string): void {
    const newValue = newText.trim() && parseText(newText);
    setTyped({ text: newText, value: newValue ?? '' });
    onChange(newValue);
  }

  function finishTyping(): void {
    if (value !== '') setTyped(undefined);
    onBlur?.();
  }

  return (
    <div style={containerStyle}>
      <input
        aria-label={label}
        value={text}
        placeholder={t(`common.placeholders.${mode}`)}
        inputMode={mode === 'time' ? 'numeric' : 'text'}
        autoComplete="off"
        onChange={event => changeText(event.target.value)}
        onFocus={event => event.target.select()}
        onBlur={finishTyping}
        style={{ ...inputStyle, color: colors.onSurface, outlineColor: colors.onSurface }}
      />
      <DateTimePickerButton mode={mode} value={value} onChange={onChange} />
    </div>
  );
}

const containerStyle: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flex: 1,
  alignSelf: 'stretch',
};

const inputStyle: CSSProperties = {
  flex: 1,
  width: 0,
  padding: `0 ${TOUCH_TARGET.standard}px 0 12px`,
  border: 0,
  borderRadius: RADIUS.control,
  outlineOffset: -1,
  background: 'transparent',
  fontFamily: FONTS.regular,
  fontSize: 16,
};
