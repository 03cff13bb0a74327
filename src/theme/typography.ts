import type {TextStyle} from 'react-native';

export const typography = {
  display: {fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: -1},
  title: {fontSize: 28, lineHeight: 34, fontWeight: '600', letterSpacing: -0.5},
  headline: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '600',
    letterSpacing: -0.3,
  },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  subjectStrong: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  subject: {fontSize: 15, lineHeight: 20, fontWeight: '400'},
  secondaryStrong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  secondary: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
