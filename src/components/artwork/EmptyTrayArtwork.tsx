import {Circle, Path} from 'react-native-svg';

import type {Intray} from 'src/apis/generatedApi';
import {useTheme} from 'src/theme';

import ArtworkCanvas from './shapes/ArtworkCanvas';
import Tray from './shapes/Tray';

type EmptyTrayArtworkProps = {
  intray?: Intray;
};

const EmptyTrayArtwork = ({intray = 'now'}: EmptyTrayArtworkProps) => (
  <ArtworkCanvas width={184} height={108}>
    <Circle
      cx={92}
      cy={30}
      r={27}
      strokeWidth={2.4}
      fill={useTheme().artwork.paper}
    />
    <Path d="M80 31L88 39L105 21" />
    <Tray intray={intray} transform="translate(92 65) scale(0.8)" />
  </ArtworkCanvas>
);

export default EmptyTrayArtwork;
