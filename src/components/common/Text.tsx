import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/useAppTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to grey for the `secondary` and `caption` variants. */
  color?: ColorName;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? 'onSurfaceVariant' : 'onSurface';
  return (
    <NativeText {...props} style={[styles[variant], colorStyles[color ?? defaultColor], style]} />
  );
}

const styles = StyleSheet.create(TEXT_VARIANTS);
const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
