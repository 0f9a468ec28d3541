import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../constants/dimensions';
import { FONTS } from '../../constants/typography';
import { useAppTheme } from '../../hooks/useAppTheme';

interface InputFrameProps {
  ref?: Ref<View>;
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outlined box of every input. */
export function InputFrame({ ref, hasError, isFocused, children }: InputFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const validColor = isFocused ? colors.onSurface : colors.outline;
  const borderColor = hasError ? colors.error : validColor;
  return (
    <View
      ref={ref}
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor },
        isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
      ]}
    >
      {children}
    </View>
  );
}

export interface TextInputProps extends NativeTextInputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextInput({
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={hasError} isFocused={isFocused}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <NativeTextInput
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.onSurface },
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.standard + 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  leading: { paddingLeft: 12, marginRight: -4 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineColor: 'transparent',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
