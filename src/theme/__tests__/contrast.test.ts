import type {ColorName} from '../colors';
import {darkTheme, lightTheme} from '../themes';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_BACKGROUNDS: ColorName[] = [
  'background',
  'surface',
  'elevated',
  'accentTint',
  'dailyTint',
  'weeklyTint',
  'warningTint',
  'errorTint',
  'lilac',
  'periwinkle',
  'cream',
];

const BACKGROUNDS_BY_FOREGROUND: [ColorName, ColorName[]][] = [
  ['text', TEXT_BACKGROUNDS],
  ['textSecondary', TEXT_BACKGROUNDS],
  ['accent', ['background', 'surface', 'accentTint']],
  ['daily', ['dailyTint']],
  ['weekly', ['weeklyTint']],
  ['warning', ['warningTint']],
  ['error', ['background', 'surface', 'errorTint', 'cream']],
  ['onPrimary', ['primary', 'accent', 'error', 'textSecondary']],
  ['onSuccess', ['success']],
  ['onToast', ['toast']],
  ['toastAccent', ['toast']],
];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
const getLuminance = (hexColor: string): number =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(2 * index + 1, 2 * index + 3), 16) / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearChannel;
  }, 0);

const getContrastRatio = (...hexColors: [string, string]): number => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (_themeName, colors) => {
  it.each(BACKGROUNDS_BY_FOREGROUND)(
    'keeps %s readable on its backgrounds',
    (foreground, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        background =>
          getContrastRatio(colors[foreground], colors[background]) <
          MIN_TEXT_CONTRAST,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
