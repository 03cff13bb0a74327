import {G, Path} from 'react-native-svg';

import {INTRAYS, useTheme} from 'src/theme';

import ArtworkCanvas from './shapes/ArtworkCanvas';
import Envelope from './shapes/Envelope';

const RulesArtwork = () => {
  const {artwork} = useTheme();

  return (
    <ArtworkCanvas width={220} height={124}>
      <Envelope transform="translate(110 27) scale(0.8)" />
      <G strokeWidth={2.4}>
        <Path
          d="M64 30Q36 34 36 84M110 61V86M156 30Q184 34 184 84"
          strokeDasharray="1 7"
        />
        {INTRAYS.map((intray, index) => (
          <Path
            key={intray}
            d="M-32 0H-15Q-14 9-6 9H6Q14 9 15 0H32V19Q32 27 24 27H-24Q-32 27-32 19Z"
            fill={artwork[intray]}
            transform={`translate(${36 + 74 * index} 94)`}
          />
        ))}
      </G>
    </ArtworkCanvas>
  );
};

export default RulesArtwork;
