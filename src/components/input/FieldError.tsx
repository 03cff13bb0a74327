import {useEffect} from 'react';
import {AccessibilityInfo, type StyleProp, type TextStyle} from 'react-native';

import Text from 'src/components/ui/Text';

type FieldErrorProps = {
  error: string | undefined;
  style?: StyleProp<TextStyle>;
};

const FieldError = ({error, style}: FieldErrorProps) => {
  // iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return error ? (
    <Text role="alert" variant="secondary" color="error" style={style}>
      {error}
    </Text>
  ) : null;
};

export default FieldError;
