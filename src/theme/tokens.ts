export const colors = {
  background: '#0A0F1A',
  surface: '#131922',
  surfaceRaised: '#212833',
  field: '#0D131C',
  border: 'rgba(255, 255, 255, 0.08)',
  fieldBorder: 'rgba(255, 255, 255, 0.14)',
  borderStrong: 'rgba(255, 255, 255, 0.34)',
  divider: 'rgba(255, 255, 255, 0.06)',
  backdrop: 'rgba(2, 6, 23, 0.72)',
  text: '#FFFFFF',
  textMuted: '#9DA8B6',
  primary: '#00C97C',
  /** White on `primary` has a contrast ratio of only 2.2:1. */
  onPrimary: '#04140D',
  blue: '#60A5FA',
  amber: '#F5B04C',
  violet: '#A78BFA',
  error: '#FB7185',
  badge: '#DC2626',
} as const;

/** Accent colors that text, icons, chips and rings select through their `tone` prop. */
export const tones = {
  default: colors.text,
  muted: colors.textMuted,
  primary: colors.primary,
  onPrimary: colors.onPrimary,
  blue: colors.blue,
  amber: colors.amber,
  violet: colors.violet,
  error: colors.error,
} as const;

export type Tone = keyof typeof tones;

export const macroTones = { protein: 'blue', carbs: 'amber', fat: 'violet' } as const;

export const gradients = {
  background: [colors.background, '#0F1419', '#020617'],
  bottomFade: ['#02061700', '#020617'],
  sheetFade: [`${colors.surface}00`, colors.surface],
  button: ['#14DB8F', '#00A86B'],
  coverGreen: ['#0B6B4B', '#0F4F45', '#12304A'],
  coverTeal: ['#0E6F7C', '#11506B', '#152A4A'],
  coverIndigo: ['#3F51A8', '#2E3B85', '#18224D'],
  coverViolet: ['#5B45A8', '#3D3580', '#1B2450'],
  coverAmber: ['#8F5A1C', '#63401F', '#2B2433'],
  coverSlate: ['#26334D', '#1C2639', '#141B27'],
} as const;

/** Bright enough for a figure's dark leggings to stand out. */
export const figureBackdrops = [
  ['#1E9168', '#27628C'],
  ['#C2617F', '#7049A0'],
  ['#7A63C9', '#3562A5'],
  ['#CC8538', '#AE4F58'],
  ['#2B93AB', '#3A5CAA'],
] as const;

/** The skies, suns and hills of the mindfulness covers. */
export const calmPalettes = [
  { sky: ['#34408F', '#8A6FC4'], light: '#F3EBFF', hills: '#2B2C6B' },
  { sky: ['#6A4A9C', '#E08F86'], light: '#FFE7B8', hills: '#54336F' },
  { sky: ['#1C5F86', '#55B3A6'], light: '#E6FFF4', hills: '#14506A' },
  { sky: ['#27498F', '#6CA3D6'], light: '#FFF6DC', hills: '#1F3A74' },
  { sky: ['#8F4A6E', '#E5A468'], light: '#FFF1CF', hills: '#6B3355' },
] as const;

export const spacing = { xs: 6, sm: 10, md: 12, lg: 16, xl: 20, xxl: 28, gutter: 20 } as const;

export const radii = { field: 12, card: 16, cover: 20, panel: 22, button: 26, pill: 999 } as const;

export const layout = {
  touchTarget: 44,
  tabBarHeight: 66,
  pressedOpacity: 0.7,
  disabledOpacity: 0.45,
} as const;

export const motion = { durationMs: 320, staggerMs: 100, fillDurationMs: 600 } as const;

/** Appends an alpha channel to a `#RRGGBB` color. The default `opacity` is the tint of chips and icon discs. */
export function applyOpacity(hexColor: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}
