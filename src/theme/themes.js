import { darkColors, lightColors } from './colors';

/** @typedef {'neutral'|'accent'|'success'|'warning'|'error'|'info'|'brand'} Tone */

/** The names of each tone's pair of colour tokens. */
export const tones = {
  neutral: { background: 'surfaceVariant', foreground: 'link' },
  accent: { background: 'accentContainer', foreground: 'onAccentContainer' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  info: { background: 'infoContainer', foreground: 'onInfoContainer' },
  brand: { background: 'brand', foreground: 'onBrand' },
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones,
  shadows: {
    control: { boxShadow: '0 1px 4px #173B6C24' },
    card: { boxShadow: '0 6px 14px #173B6C12' },
    floating: { boxShadow: '0 8px 18px #0B162640' },
  },
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  tones,
  shadows: {
    control: { boxShadow: '0 1px 4px #00000040' },
    card: { boxShadow: '0 6px 14px #00000029' },
    floating: { boxShadow: '0 8px 18px #00000073' },
  },
};
