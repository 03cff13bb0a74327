import type {PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg, {G} from 'react-native-svg';

import {useTheme} from 'src/theme';

type ArtworkCanvasProps = PropsWithChildren<{
  width: number;
  height: number;
}>;

const FULL_SIZE_WINDOW_HEIGHT = 844;

/** Sets the stroke that all shapes inherit, and shrinks the drawing on short screens. */
const ArtworkCanvas = ({width, height, children}: ArtworkCanvasProps) => {
  const {artwork} = useTheme();
  const scale = Math.min(
    1,
    useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT,
  );

  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}>
      <G
        fill="none"
        stroke={artwork.stroke}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
};

export default ArtworkCanvas;
