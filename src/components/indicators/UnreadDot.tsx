import Svg, {Circle} from 'react-native-svg';

import {useTheme} from 'src/theme';

const RADIUS = 4;

const UnreadDot = () => {
  const {colors} = useTheme();

  return (
    <Svg aria-hidden width={2 * RADIUS} height={2 * RADIUS}>
      <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={colors.accent} />
    </Svg>
  );
};

export default UnreadDot;
