import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {createThemedStyles} from 'src/theme';

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** `highlight` is for full-width rows that have no background of their own. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
};

const Touchable = ({
  feedback = 'fade',
  style,
  ...pressableProps
}: TouchableProps) => {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [style, pressed && styles[feedback]]}
    />
  );
};

export default Touchable;

const useStyles = createThemedStyles(({colors}) => ({
  fade: {opacity: 0.6},
  highlight: {backgroundColor: colors.pressedOverlay},
}));
