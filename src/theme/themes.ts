import type {Intray} from 'src/apis/generatedApi';

import {
  type ArtworkColors,
  type Colors,
  darkArtworkColors,
  darkColors,
  lightArtworkColors,
  lightColors,
} from './colors';

/** Names a foreground and a background colour with a contrast ratio of at least 4.5. */
export type Tone = Intray | 'warning' | 'error' | 'neutral';

export type Theme = {
  isDark: boolean;
  colors: Colors;
  artwork: ArtworkColors;
  tones: Record<Tone, {foreground: string; background: string}>;
};

const createTones = (colors: Colors): Theme['tones'] => ({
  now: {foreground: colors.accent, background: colors.accentTint},
  daily: {foreground: colors.daily, background: colors.dailyTint},
  weekly: {foreground: colors.weekly, background: colors.weeklyTint},
  warning: {foreground: colors.warning, background: colors.warningTint},
  error: {foreground: colors.error, background: colors.errorTint},
  neutral: {foreground: colors.textSecondary, background: colors.surface},
});

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  artwork: lightArtworkColors,
  tones: createTones(lightColors),
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  artwork: darkArtworkColors,
  tones: createTones(darkColors),
};
