import {Circle, G, Path} from 'react-native-svg';

import {useTheme} from 'src/theme';

import ArtworkCanvas from './shapes/ArtworkCanvas';
import Envelope from './shapes/Envelope';
import UrgentBadge from './shapes/UrgentBadge';

const NotificationsArtwork = () => {
  const {artwork} = useTheme();

  return (
    <ArtworkCanvas width={260} height={190}>
      <G transform="translate(108 88) rotate(10)">
        <Circle cy={-66} r={9} fill={artwork.paper} />
        <Circle cy={56} r={17} fill={artwork.paper} />
        <Path
          d="M-58 52Q-70 52-63 40Q-48 20-48-14A48 48 0 0 1 48-14Q48 20 63 40Q70 52 58 52Z"
          fill={artwork.now}
        />
        <Path d="M-33-14A33 33 0 0 1-17-42M-66-22Q-64-48-46-64M-82-32Q-79-52-67-66" />
      </G>
      <Envelope transform="translate(174 146) rotate(-10)" />
      <UrgentBadge transform="translate(212 112)" />
    </ArtworkCanvas>
  );
};

export default NotificationsArtwork;
