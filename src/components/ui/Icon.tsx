import Ionicons from '@expo/vector-icons/Ionicons';
import {memo} from 'react';

import {type ColorName, type IconName, type Tone, useTheme} from 'src/theme';

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
};

const Icon = ({name, size = 22, color = 'text', tone}: IconProps) => {
  const {colors, tones} = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
};

export default memo(Icon);
