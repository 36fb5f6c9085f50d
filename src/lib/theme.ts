export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  primary: '#7c3aed',
  onPrimary: '#ffffff',
  onPrimaryMuted: '#ede9fe',
  scrim: '#020617',
  favorite: '#f59e0b',
  // Calendar dots, named after the offering's date fields.
  subStart: '#10b981',
  subEnd: '#f59e0b',
  refundDate: '#0ea5e9',
  listingDate: '#8b5cf6',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f8fafc',
  surface: '#ffffff',
  inset: '#f1f5f9',
  outline: '#e2e8f0',
  foreground: '#0f172a',
  secondary: '#475569',
  muted: '#64748b',
  accent: '#6d28d9',
  success: '#047857',
  warning: '#a34a08',
  info: '#1d4ed8',
  danger: '#c81e1e',
  gradientStart: '#7c3aed',
  gradientEnd: '#5b21b6',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;

const DARK_COLORS: Palette = {
  ...SHARED_COLORS,
  background: '#090e1a',
  surface: '#111827',
  inset: '#1a2535',
  outline: '#1e293b',
  foreground: '#f1f5f9',
  secondary: '#b6c2d2',
  muted: '#94a3b8',
  accent: '#b5a0fb',
  success: '#34d399',
  warning: '#fbbf24',
  info: '#60a5fa',
  danger: '#f87171',
  gradientStart: '#3b1d7e',
  gradientEnd: '#1a0d35',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  normal: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

/** Font size and line height in px. */
export const TYPE_SCALE = {
  xs: [11, 16],
  sm: [13, 19],
  base: [15, 22],
  lg: [16, 23],
  xl: [18, 26],
  '2xl': [24, 32],
  '3xl': [34, 42],
} as const;

export const RADII = { tile: 12, control: 16, card: 20, summary: 24 };

/** `hexColor` is `#rrggbb`, and `opacity` is from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Gains are red and losses blue, as in Korean brokerage apps. */
export function getProfitColor(profit: number): ColorToken {
  if (profit === 0) return 'secondary';
  return profit > 0 ? 'danger' : 'info';
}
