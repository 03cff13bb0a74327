import {G} from 'react-native-svg';

import AlertBadge from './shapes/AlertBadge';
import ArtworkCanvas from './shapes/ArtworkCanvas';
import Envelope from './shapes/Envelope';

const ReconnectArtwork = () => (
  <ArtworkCanvas width={170} height={124}>
    <G strokeWidth={2.2}>
      <Envelope transform="translate(82 70) rotate(-8) scale(1.4)" />
    </G>
    <AlertBadge transform="translate(136 24)" />
  </ArtworkCanvas>
);

export default ReconnectArtwork;
