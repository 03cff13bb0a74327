import {G, Path, Rect} from 'react-native-svg';

import {useTheme} from 'src/theme';

type EnvelopeProps = {
  transform: string;
};

/** 88 by 60, centred on the origin. */
const Envelope = ({transform}: EnvelopeProps) => (
  <G transform={transform}>
    <Rect
      x={-44}
      y={-30}
      width={88}
      height={60}
      rx={9}
      fill={useTheme().artwork.paper}
    />
    <Path d="M-41-27L0 6L41-27" />
  </G>
);

export default Envelope;
