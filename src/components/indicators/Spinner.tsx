import {ActivityIndicator} from 'react-native';

import {type ColorName, useTheme} from 'src/theme';

type SpinnerProps = {
  color?: ColorName;
};

const Spinner = ({color = 'textSecondary'}: SpinnerProps) => {
  const {colors} = useTheme();

  return (
    <ActivityIndicator accessibilityLabel="Loading" color={colors[color]} />
  );
};

export default Spinner;
