export type Signal = 'brand' | 'good' | 'waiting' | 'bad' | 'quiet';
export type Tone = Signal | 'plain' | 'onTint' | 'onSolid';

export interface Palette {
  isDark: boolean;
  page: string;
  band: string;
  card: string;
  hairline: string;
  /** Around fields, which need to stand out more than cards. */
  outline: string;
  scrim: string;
  shadow: string;
  /** For text and icons: each keeps a contrast of 4.5 where it is used. */
  ink: Record<Tone, string>;
  /** For bars, stripes and dots. */
  mark: Record<Signal, string>;
  /** Behind white text. */
  solid: Record<'brand' | 'good' | 'bad', string>;
  /** Behind badges and notices. */
  tint: Record<Signal, string>;
}

const SIGNAL_MARKS = { good: '#10b981', waiting: '#f59e0b', bad: '#ef4444', quiet: '#9ca3af' };
const SOLIDS = { brand: '#2563eb', good: '#047857', bad: '#b91c1c' };

export const DAY_PALETTE: Palette = {
  isDark: false,
  page: '#ffffff',
  band: '#f8fafc',
  card: '#ffffff',
  hairline: '#e5e7eb',
  outline: '#c4cad4',
  scrim: 'rgba(17, 24, 39, 0.5)',
  shadow: '0px 1px 4px rgba(17, 24, 39, 0.08)',
  ink: {
    plain: '#1f2937',
    quiet: '#6b7280',
    brand: '#2563eb',
    good: '#047857',
    waiting: '#b45309',
    bad: '#b91c1c',
    onTint: '#1d4ed8',
    onSolid: '#ffffff',
  },
  mark: { ...SIGNAL_MARKS, brand: '#2563eb' },
  solid: SOLIDS,
  tint: { brand: '#e3f2fd', good: '#ecfdf5', waiting: '#fffbeb', bad: '#fef2f2', quiet: '#f8fafc' },
};

export const NIGHT_PALETTE: Palette = {
  isDark: true,
  page: '#111827',
  band: '#1f2937',
  card: '#1f2937',
  hairline: '#374151',
  outline: '#4b5563',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0px 1px 4px rgba(0, 0, 0, 0.3)',
  ink: {
    plain: '#f9fafb',
    quiet: '#9ca3af',
    brand: '#60a5fa',
    good: '#34d399',
    waiting: '#fbbf24',
    bad: '#f87171',
    onTint: '#bfdbfe',
    onSolid: '#ffffff',
  },
  mark: { ...SIGNAL_MARKS, brand: '#3b82f6' },
  solid: SOLIDS,
  tint: { brand: '#1e3a5f', good: '#0f2f2a', waiting: '#33260f', bad: '#351a1f', quiet: '#111827' },
};

export const SIZE = {
  gutter: 20,
  cardPadding: 16,
  cardRadius: 12,
  controlRadius: 8,
  control: 48,
  target: 44,
  column: 640,
} as const;

/** Reanimated skips a spring when the device asks for reduced motion. */
export const SPRING = {
  press: { duration: 150, dampingRatio: 0.6 },
  slide: { duration: 200, dampingRatio: 1 },
} as const;

export const TYPE = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

/** SVG text and the browser's own fields don't inherit the system font. */
export const WEB_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
