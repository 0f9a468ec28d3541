const LIGHT_PALETTE = {
  primary: '#D7141A',
  onPrimary: '#FFFFFF',
  /** Red for text and icons. `primary` is for fills, and lacks contrast on dark surfaces. */
  primaryText: '#D7141A',
  background: '#F9F9F9',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F1F2',
  /** The selected segment of a control whose track is `surfaceVariant`. */
  surfaceRaised: '#FFFFFF',
  onSurface: '#222222',
  onSurfaceVariant: '#5F6368',
  outline: '#85898E',
  outlineVariant: '#E4E4E7',
  success: '#17703A',
  successContainer: '#E3F4E8',
  warning: '#8A5300',
  warningContainer: '#FFF1D6',
  error: '#B3141A',
  errorContainer: '#FDE7E7',
  info: '#1A56B8',
  infoContainer: '#E5EEFD',
  /** The second series of a chart whose first is `info`. */
  infoSecondary: '#9CC0FF',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  primary: '#D7141A',
  onPrimary: '#FFFFFF',
  primaryText: '#FF6B6B',
  background: '#18181B',
  surface: '#222425',
  surfaceVariant: '#2C2E30',
  surfaceRaised: '#45484B',
  onSurface: '#F2F2F2',
  onSurfaceVariant: '#A9ADB2',
  outline: '#7E8286',
  outlineVariant: '#36393B',
  success: '#7BD99A',
  successContainer: '#16301F',
  warning: '#F7C35F',
  warningContainer: '#3A2C0E',
  error: '#FF9A9A',
  errorContainer: '#421A1B',
  info: '#9CC0FF',
  infoContainer: '#182A47',
  infoSecondary: '#4C6FAE',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type Tone = 'neutral' | 'success' | 'warning' | 'error' | 'info';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
};
