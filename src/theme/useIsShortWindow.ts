import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

export const useIsShortWindow = (): boolean =>
  useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
