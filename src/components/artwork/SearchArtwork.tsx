import {Circle, G, Path, Rect} from 'react-native-svg';

import {useTheme} from 'src/theme';

import ArtworkCanvas from './shapes/ArtworkCanvas';
import Envelope from './shapes/Envelope';

const SearchArtwork = () => {
  const {artwork} = useTheme();

  return (
    <ArtworkCanvas width={150} height={112}>
      <G strokeWidth={2.4}>
        <Envelope transform="translate(60 44) rotate(-8) scale(1.1)" />
        <G transform="translate(100 64) rotate(-45)">
          <Rect
            x={-6}
            y={22}
            width={12}
            height={34}
            rx={6}
            fill={artwork.now}
          />
          <Circle r={26} fill={artwork.weekly} />
          <Path d="M-11-12A16 16 0 0 1 11-12" />
        </G>
      </G>
    </ArtworkCanvas>
  );
};

export default SearchArtwork;
