import {StyleSheet, View} from 'react-native';

import Banner from 'src/components/ui/Banner';
import Text from 'src/components/ui/Text';
import {formatCount, formatNumber} from 'src/helpers/counts';
import type {PresetChoice} from 'src/hooks/rules/usePresets';

import IntrayShareBar from './IntrayShareBar';
import MissedMailButton from './MissedMailButton';

type PresetSummaryProps = Pick<PresetChoice, 'previewQuery' | 'isImporting'>;

const NO_BREAK_SPACE = '\u00a0';

const PresetSummary = ({previewQuery, isImporting}: PresetSummaryProps) => {
  const {data: preview, isError, refetch} = previewQuery;

  if (isError) {
    return (
      <Banner
        icon="alert-circle"
        title="The preview didn’t load"
        action={{label: 'Retry', onPress: refetch}}
      />
    );
  }
  if (!preview || preview.messageCount === 0) {
    return (
      <Text variant="secondary" color="textSecondary">
        {!preview || isImporting
          ? 'Trying them on your last 30 days of mail…'
          : 'They notify you about mail that can’t wait, and save the rest for later.'}
      </Text>
    );
  }

  const {messageCount, intrayCounts, answeredCount, caughtCount} = preview;
  return (
    <View style={styles.summary}>
      <Text variant="secondary" color="textSecondary">
        {isImporting ? 'In the mail imported so far' : 'In the last 30 days'}{' '}
        they would have notified you{' '}
        <Text variant="secondaryStrong">
          {formatCount(intrayCounts.now, 'time').replace(' ', NO_BREAK_SPACE)}{' '}
          instead of {formatNumber(messageCount)}
        </Text>
        {answeredCount > 0 &&
          `, and caught ${formatNumber(caughtCount)} of the ${formatCount(answeredCount, 'email')} you answered`}
        .
      </Text>
      {caughtCount < answeredCount && (
        <MissedMailButton
          missedCount={answeredCount - caughtCount}
          messages={preview.missedMessages}
        />
      )}
      <IntrayShareBar counts={intrayCounts} />
    </View>
  );
};

export default PresetSummary;

const styles = StyleSheet.create({
  summary: {gap: 10},
});
