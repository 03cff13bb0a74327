import {StyleSheet, View} from 'react-native';

import type {Intray} from 'src/apis/generatedApi';
import EmptyTrayArtwork from 'src/components/artwork/EmptyTrayArtwork';
import SkeletonRows from 'src/components/indicators/SkeletonRows';
import EmptyState from 'src/components/ui/EmptyState';
import ErrorState from 'src/components/ui/ErrorState';
import {useListStatus} from 'src/hooks/intray/useListStatus';
import {spacing} from 'src/theme';

type IntrayEmptyStateProps = {
  intray: Intray;
};

/** A list without rows is reported as empty only when it has no unloaded page. */
const IntrayEmptyState = ({intray}: IntrayEmptyStateProps) => {
  const {isComplete, isOnline, hasFailed, isRetrying, retryLoad} =
    useListStatus(intray);

  if (isOnline ? hasFailed : !isComplete) {
    return (
      <ErrorState
        title="This list didn’t load"
        busy={isRetrying}
        onRetry={retryLoad}
      />
    );
  }
  if (isComplete) {
    return (
      <EmptyState
        artwork={<EmptyTrayArtwork intray={intray} />}
        title="Nothing here."
        description="Mail that needs you lands in Now."
      />
    );
  }
  return (
    <View style={styles.skeleton}>
      <SkeletonRows />
    </View>
  );
};

export default IntrayEmptyState;

const styles = StyleSheet.create({
  skeleton: {paddingHorizontal: spacing.lg},
});
