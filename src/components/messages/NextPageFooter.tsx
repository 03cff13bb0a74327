import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import Text from 'src/components/ui/Text';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';
import {spacing} from 'src/theme';

type NextPageFooterProps = {
  isLoading: boolean;
  onPress: () => void;
};

/** Ends a list that has more pages. Scrolling loads them, so the button serves as a retry. */
const NextPageFooter = ({isLoading, onPress}: NextPageFooterProps) => {
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <View style={styles.footer}>
      {isOnline ? (
        <Button
          label="Load more"
          variant="text"
          small
          busy={isLoading}
          onPress={onPress}
        />
      ) : (
        <Text variant="secondary" color="textSecondary" centered>
          The rest loads when you’re back online.
        </Text>
      )}
    </View>
  );
};

export default NextPageFooter;

const styles = StyleSheet.create({
  footer: {alignItems: 'center', padding: spacing.lg},
});
