import type { ChangeEvent, CSSProperties, ReactNode } from 'react';
import { Icon } from '../../src/components/common/Icon';
import { TOUCH_TARGET } from '../../src/constants/dimensions';
import { useAppTheme } from '../../src/hooks/useAppTheme';
import type { DateTimeInputProps } from '../../src/platform/core';
import { formatTime } from '../../src/utils/dateFormat';

const HALF_HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0')).flatMap(
  hour => [`${hour}:00`, `${hour}:30`],
);

/** An icon under a transparent native control. Keyboard users type in the field instead. */
export function DateTimePickerButton({
  mode,
  value,
  onChange,
}: Omit<DateTimeInputProps, 'label'>): ReactNode {
  const { dark } = useAppTheme();
  const controlProps = {
    value,
    tabIndex: -1,
    style: { ...controlStyle, colorScheme: dark ? 'dark' : 'light' },
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLSelectElement>) =>
      onChange(event.target.value),
  };

  return (
    <div aria-hidden style={buttonStyle}>
      <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} />
      {mode === 'date' ? (
        <input {...controlProps} type="date" onClick={event => event.currentTarget.showPicker()} />
      ) : (
        <select {...controlProps}>
          {!HALF_HOURS.includes(value) && <option hidden value={value} />}
          {HALF_HOURS.map(time => (
            <option key={time} value={time} label={formatTime(time)} />
          ))}
        </select>
      )}
    </div>
  );
}

const buttonStyle: CSSProperties = {
  position: 'absolute',
  inset: '0 0 0 auto',
  display: 'grid',
  placeItems: 'center',
  width: TOUCH_TARGET.standard,
};

const controlStyle: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
  fontSize: 16,
};
