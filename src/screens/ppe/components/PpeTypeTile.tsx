import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { TONE_COLORS, type Tone } from '../../../constants/colors';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { PpeType } from '../../../services/ppe';

/** Outlines on a 24-unit grid. The icon font has no pants, boots or hood. */
const OUTLINES: Record<PpeType, string> = {
  coat: 'M9 3 4.5 5.5 2.5 16h3L7 10v11h10V10l1.5 6h3l-2-10.5L15 3l-3 3ZM12 6v15M7 17h10',
  pants: 'M7 3h10l2 18h-5l-2-11-2 11H5ZM6.8 6.5h10.4M5.5 17h5M13.5 17h5',
  helmet:
    'M5 15c0-4 2-6.7 5-7.5m4 0c3 .8 5 3.5 5 7.5M10 11.5v-6h4v6M2 16.5c0-1 1.5-1.5 3-1.5h14c1.5 0 3 .5 3 1.5S17.5 19 12 19 2 17.5 2 16.5Z',
  gloves:
    'M8 21.5V18l-4-5.5a1.5 1.5 0 0 1 2.4-1.8L8 12.5V5a1.5 1.5 0 0 1 3 0v5-6a1.5 1.5 0 0 1 3 0v6-5a1.5 1.5 0 0 1 3 0v5-2.5a1.5 1.5 0 0 1 3 0V14l-2 4v3.5ZM8 18h10',
  boots: 'M5 3h8v9l5.5 2.5A2.5 2.5 0 0 1 20 17v4H5ZM5 18h15M5 6.5h8',
  hood: 'M12 3a6 6 0 0 0-6 6v3c0 2 1 3 1 4l-3 3.5c5 2 11 2 16 0L17 16c0-1 1-2 1-4V9a6 6 0 0 0-6-6ZM9.2 9.5a2.8 2.5 0 0 1 5.6 0V11a2.8 3 0 0 1-5.6 0Z',
};

interface PpeTypeTileProps {
  type: PpeType;
  tone: Tone;
  size?: number;
}

export function PpeTypeTile({ type, tone, size = 40 }: PpeTypeTileProps): ReactNode {
  const { colors } = useAppTheme();
  // A normal state stays quiet.
  const { foreground, background } = TONE_COLORS[tone === 'success' ? 'neutral' : tone];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-8 -8 40 40">
      <Rect x={-8} y={-8} width={40} height={40} rx={10} fill={colors[background]} />
      <Path
        d={OUTLINES[type]}
        fill="none"
        stroke={colors[foreground]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
