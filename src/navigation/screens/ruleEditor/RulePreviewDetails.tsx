import {StyleSheet, View} from 'react-native';

import type {Intray, RulePreview, ShadowingRule} from 'src/apis/generatedApi';
import Banner from 'src/components/ui/Banner';
import Card from 'src/components/ui/Card';
import Text from 'src/components/ui/Text';
import {formatCount} from 'src/helpers/counts';
import {getSenderName, getSubject} from 'src/helpers/messages';
import {INTRAY_NAMES, spacing} from 'src/theme';

type RulePreviewDetailsProps = {preview: RulePreview; targetIntray: Intray};

const formatShadowing = ({name, messageCount, targetIntray}: ShadowingRule) =>
  `“${name}” sends ${messageCount} of these to ${INTRAY_NAMES[targetIntray]}.`;

const RulePreviewDetails = ({
  preview,
  targetIntray,
}: RulePreviewDetailsProps) => {
  const {messageCount, matchCount, sampleMessages, shadowingRules} = preview;
  const hasConflict = shadowingRules.some(
    rule => rule.targetIntray !== targetIntray,
  );
  const advice = hasConflict
    ? ['To change that, drag this rule higher in Rules.']
    : [];

  return (
    <View style={styles.details}>
      <Card tone={targetIntray} style={styles.card}>
        <Text variant="secondaryStrong" aria-live="polite">
          {messageCount === 0
            ? 'No mail to try this rule on yet'
            : `Would have matched ${matchCount} of the last ${formatCount(messageCount, 'message')}`}
        </Text>
        {sampleMessages.map(message => (
          <Text
            key={message.id}
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}>
            {getSenderName(message)} · {getSubject(message)}
          </Text>
        ))}
      </Card>
      {shadowingRules.length > 0 && (
        <Banner
          icon="layers"
          tone={hasConflict ? 'warning' : 'neutral'}
          title={
            shadowingRules.length === 1
              ? 'An earlier rule comes first'
              : 'Earlier rules come first'
          }
          description={[...shadowingRules.map(formatShadowing), ...advice].join(
            ' ',
          )}
        />
      )}
    </View>
  );
};

export default RulePreviewDetails;

const styles = StyleSheet.create({
  details: {gap: spacing.sm},
  card: {gap: spacing.xs, padding: 14},
});
