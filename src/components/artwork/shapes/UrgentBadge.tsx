import {Circle, G, Path} from 'react-native-svg';

import {useTheme} from 'src/theme';

type UrgentBadgeProps = {
  transform: string;
};

/** A dot on the origin, with rays that extend 26 upward and 42 to the right. */
const UrgentBadge = ({transform}: UrgentBadgeProps) => (
  <G transform={transform}>
    <Circle r={12} fill={useTheme().artwork.highlight} />
    <Path d="M9-20L12-26M23-11L35-19M27 6L41 9" />
  </G>
);

export default UrgentBadge;
