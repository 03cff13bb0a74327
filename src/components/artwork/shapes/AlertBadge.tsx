import {Circle, G, Path} from 'react-native-svg';

import {useTheme} from 'src/theme';

type AlertBadgeProps = {
  transform: string;
};

/** A circle of radius 20, centred on the origin. */
const AlertBadge = ({transform}: AlertBadgeProps) => {
  const {artwork} = useTheme();

  return (
    <G transform={transform}>
      <Circle r={20} fill={artwork.alert} />
      <Path d="M0-10V2M0 9.5V10" stroke={artwork.onAlert} strokeWidth={4} />
    </G>
  );
};

export default AlertBadge;
