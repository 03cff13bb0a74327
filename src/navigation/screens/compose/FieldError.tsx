import {StyleSheet} from 'react-native';

import Text from 'src/components/ui/Text';
import {spacing} from 'src/theme';

type FieldErrorProps = {error: string | undefined};

const FieldError = ({error}: FieldErrorProps) =>
  error ? (
    <Text
      role="alert"
      aria-live="polite"
      variant="secondary"
      color="error"
      style={styles.error}>
      {error}
    </Text>
  ) : null;

export default FieldError;

const styles = StyleSheet.create({
  error: {paddingTop: spacing.xs, paddingBottom: spacing.sm},
});
