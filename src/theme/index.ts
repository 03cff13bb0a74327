export type {ColorName} from './colors';
export {createThemedStyles} from './createThemedStyles';
export type {IconName} from './icons';
export {INTRAYS, INTRAY_ICONS, INTRAY_NAMES, type Intray} from './intrays';
export {MIN_TARGET_SIZE, radii, spacing} from './metrics';
export type {Theme, Tone} from './themes';
export {MAX_FONT_SCALE, type TextVariant, typography} from './typography';
export {useNavigationTheme} from './useNavigationTheme';
export {useTheme} from './useTheme';
