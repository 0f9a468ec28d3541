import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/colors';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Write each name as a whole string literal: the web build keeps only those glyphs. */
export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'onSurfaceVariant' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
