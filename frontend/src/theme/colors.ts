export const colors = {
  primary: '#047857',
  primaryDark: '#064e3b',
  accent: '#10b981',
  tint: '#ecfdf5',
  tintBorder: '#a7d7c5',
  highlight: '#bbf7d0',
  onPrimary: '#ffffff',
  onPrimaryMuted: '#d1fae5',
  primaryRaised: '#198365',
  page: '#f5f8f7',
  card: '#ffffff',
  subtle: '#f1f5f9',
  track: '#e8efec',
  border: '#e2e8f0',
  inputBorder: '#cbd5e1',
  disabled: '#94a3b8',
  text: '#1e293b',
  secondary: '#475569',
  muted: '#5b6b80',
  error: '#b91c1c',
  warning: '#92400e',
  info: '#0369a1',
  female: '#be185d',
  male: '#1d4ed8',
  femaleSurface: '#fdf2f8',
  maleSurface: '#eff6ff',
  connector: '#94b3a8',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  camera: '#0f172a',
} as const;

export type ColorName = keyof typeof colors;

export interface Tone {
  /** Readable on `surface`. */
  text: string;
  surface: string;
  border: string;
  /** For bars, dots and chart marks. */
  solid: string;
}

export const tones = {
  success: { text: colors.primary, surface: colors.tint, border: '#a7f3d0', solid: colors.accent },
  neutral: {
    text: colors.secondary,
    surface: colors.subtle,
    border: colors.border,
    solid: colors.disabled,
  },
  info: { text: colors.info, surface: '#f0f9ff', border: '#bae6fd', solid: '#0ea5e9' },
  warning: { text: colors.warning, surface: '#fef3c7', border: '#fcd34d', solid: '#f59e0b' },
  error: { text: colors.error, surface: '#fef2f2', border: '#fca5a5', solid: '#dc2626' },
} as const satisfies Record<string, Tone>;

export type ToneName = keyof typeof tones;

/** For pills and discs. These surfaces also show on the page and on a selected row. */
export const badgeTones: Record<ToneName, Tone> = {
  ...tones,
  success: { ...tones.success, surface: 'rgba(17, 225, 130, 0.08)' },
  neutral: { ...tones.neutral, surface: 'rgba(100, 140, 180, 0.1)' },
  info: { ...tones.info, surface: 'rgba(14, 165, 233, 0.08)' },
  error: { ...tones.error, surface: '#fee8e8' },
};

/** Tells categories apart on a rack or in a chart. */
export const categoryTones = {
  green: { text: colors.primaryDark, surface: '#d9f7e9', border: '#93e2c0', solid: colors.accent },
  blue: { text: '#0c4a6e', surface: '#dcf0fd', border: '#93d0f5', solid: '#0ea5e9' },
  violet: { text: '#4c1d95', surface: '#ede9fe', border: '#c4b5fd', solid: '#8b5cf6' },
  amber: { text: '#78350f', surface: '#fef3c7', border: '#f7c95c', solid: '#f59e0b' },
  rose: { text: '#881337', surface: '#ffe4e6', border: '#fda4af', solid: '#f43f5e' },
  lime: { text: '#365314', surface: '#ecfccb', border: '#b5e05a', solid: '#84cc16' },
  orange: { text: '#7c2d12', surface: '#ffe8d1', border: '#fdba74', solid: '#f97316' },
  slate: { text: colors.text, surface: '#dde4ed', border: '#b6c2d2', solid: colors.muted },
} as const satisfies Record<string, Tone>;
