import {Path} from 'react-native-svg';

import {useTheme} from 'src/theme';

import AlertBadge from './shapes/AlertBadge';
import ArtworkCanvas from './shapes/ArtworkCanvas';

const ErrorArtwork = () => (
  <ArtworkCanvas width={150} height={104}>
    <Path
      d="M34 84A25 25 0 0 1 33 34A36 36 0 0 1 102 27A29 29 0 0 1 112 84Z"
      strokeWidth={2.4}
      fill={useTheme().artwork.daily}
    />
    <AlertBadge transform="translate(112 82) scale(0.85)" />
  </ArtworkCanvas>
);

export default ErrorArtwork;
