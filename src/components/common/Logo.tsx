import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';

const BELL_PATH =
  'M48 18a5 5 0 0 1 5 5v2.7C61.5 28 66 35 66 45c0 9 2 14 6.5 18.5 1.7 1.7.5 4.5-1.9 4.5H25.4c-2.4 0-3.6-2.8-1.9-4.5C28 59 30 54 30 45c0-10 4.5-17 13-19.3V23a5 5 0 0 1 5-5ZM40 72h16a8 8 0 0 1-16 0Z';
const SOUND_WAVES_PATH = 'M19 42c.5-7.5 3.5-14 9-18.5M77 42c-.5-7.5-3.5-14-9-18.5';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.primary} />
      <Path d={BELL_PATH} fill={colors.onPrimary} />
      <Path
        d={SOUND_WAVES_PATH}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
