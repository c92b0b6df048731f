import { Platform, useColorScheme, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  fill: '#ECEAE4',
  border: '#E2E0D9',
  text: '#171815',
  textSecondary: '#62645D',
  accent: '#0B6B4F',
  accentFill: '#E1F0E8',
  onAccent: '#FFFFFF',
  warning: '#8A4B00',
  warningFill: '#FCEED6',
  danger: '#B3261E',
  dangerFill: '#FBE7E4',
  info: '#1F5AA6',
  infoFill: '#E3EDFA',
  scrim: 'rgba(16, 17, 16, 0.48)',
  shadow: 'rgba(23, 24, 21, 0.08)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#101110',
  surface: '#1C1E1C',
  fill: '#292B28',
  border: '#30332F',
  text: '#F2F2EE',
  textSecondary: '#A3A69E',
  accent: '#5FD3A5',
  accentFill: '#14342A',
  onAccent: '#06281C',
  warning: '#F5BC63',
  warningFill: '#3A2A0F',
  danger: '#FF9187',
  dangerFill: '#40191A',
  info: '#8CBBFF',
  infoFill: '#172A45',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** A status colour. `warning` means that the user is needed. */
export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'info';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  danger: { foreground: 'danger', background: 'dangerFill' },
  info: { foreground: 'info', background: 'infoFill' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 12, field: 16, card: 22, sheet: 32, full: 999 } as const;
export const SIZE = { icon: 20, tile: 38, target: 44, row: 52, button: 52 } as const;
export const DURATION_MS = { press: 110, transition: 250 } as const;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600', letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  reply: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });
