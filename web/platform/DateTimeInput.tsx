import type { CSSProperties, ReactNode } from 'react';
import { FONTS } from '../../src/constants/typography';
import { useAppTheme } from '../../src/hooks/useAppTheme';
import type { DateTimeInputProps } from '../../src/platform/core';

export function DateTimeInput({ mode, value, label, onChange }: DateTimeInputProps): ReactNode {
  const { colors, dark } = useAppTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '2099-12-31' : undefined}
      onChange={event => onChange(event.target.value)}
      style={{ ...inputStyle, color: colors.onSurface, colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: '0 12px',
  border: 0,
  borderRadius: 12,
  background: 'transparent',
  fontFamily: FONTS.regular,
  fontSize: 16,
};
