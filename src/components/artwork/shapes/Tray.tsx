import {Path} from 'react-native-svg';

import type {Intray} from 'src/apis/generatedApi';
import {useTheme} from 'src/theme';

type TrayProps = {
  intray: Intray;
  transform: string;
};

/** 220 by 50, with the origin at the middle of the top edge. */
const Tray = ({intray, transform}: TrayProps) => (
  <Path
    d="M-110 0H-48Q-46 18-28 18H28Q46 18 48 0H110V36Q110 50 96 50H-96Q-110 50-110 36Z"
    fill={useTheme().artwork[intray]}
    transform={transform}
  />
);

export default Tray;
