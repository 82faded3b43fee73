/** What a tinted thing means: winning is success, partly winning warning, outbid danger. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export type Tones = Record<Tone, { text: string; fill: string }>;

const brand = {
  gradientStart: '#2B4BFF',
  gradientEnd: '#6B2FFF',
  onGradient: '#FFFFFF',
  onGradientMuted: '#E9EEFF',
  /** A darker patch on the gradient, behind small text. */
  gradientShade: 'rgba(11, 16, 32, 0.28)',
  /** Behind a full-screen photo. */
  viewer: '#000000',
};

export const lightColors = {
  ...brand,
  page: '#FFFFFF',
  surface: '#F4F6F8',
  card: '#FFFFFF',
  text: '#0F172A',
  muted: '#566A89',
  label: '#21357C',
  primary: '#0000FF',
  onPrimary: '#FFFFFF',
  tint: '#E9EEFF',
  border: '#E5E7EB',
  /** Edges and marks that must be seen at 3:1, such as an empty checkbox. */
  outline: '#7C8CA6',
  success: '#147A3A',
  warning: '#AB4E08',
  danger: '#B91C1C',
  scrim: 'rgba(11, 16, 32, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.14)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brand,
  page: '#0B1020',
  surface: '#151D33',
  card: '#10172A',
  text: '#F8FAFC',
  muted: '#94A3B8',
  label: '#C7D2FE',
  primary: '#9C9CFF',
  onPrimary: '#0B1020',
  tint: '#212A55',
  border: '#2A3552',
  outline: '#66779A',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#FCA5A5',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const lightTones: Tones = {
  neutral: { text: lightColors.muted, fill: lightColors.surface },
  info: { text: lightColors.label, fill: lightColors.tint },
  success: { text: lightColors.success, fill: '#ECFDF5' },
  warning: { text: lightColors.warning, fill: '#FFFBEB' },
  danger: { text: lightColors.danger, fill: '#FEF2F2' },
};

export const darkTones: Tones = {
  neutral: { text: darkColors.muted, fill: darkColors.surface },
  info: { text: darkColors.label, fill: darkColors.tint },
  success: { text: darkColors.success, fill: '#0D2E22' },
  warning: { text: darkColors.warning, fill: '#33260B' },
  danger: { text: darkColors.danger, fill: '#3B161D' },
};
