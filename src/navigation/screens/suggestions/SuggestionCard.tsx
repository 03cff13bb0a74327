import {StyleSheet, View} from 'react-native';

import type {Suggestion} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import Avatar from 'src/components/ui/Avatar';
import Card from 'src/components/ui/Card';
import Tag from 'src/components/ui/Tag';
import Text from 'src/components/ui/Text';
import {formatCount} from 'src/helpers/counts';
import {useSuggestionActions} from 'src/hooks/suggestions/useSuggestionActions';
import {INTRAY_NAMES, spacing} from 'src/theme';

type SuggestionCardProps = {
  suggestion: Suggestion;
};

const SuggestionCard = ({suggestion}: SuggestionCardProps) => {
  const {senderName, senderAddress, reason, matchCount} = suggestion;
  const {targetIntray} = suggestion.proposedRule;
  const {acceptSuggestion, editSuggestion, dismissSuggestion} =
    useSuggestionActions(suggestion);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={senderName} address={senderAddress} />
        <View style={styles.fill}>
          <View style={styles.nameLine}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
              {senderName}
            </Text>
            <Tag
              label={`To ${INTRAY_NAMES[targetIntray]}`}
              tone={targetIntray}
            />
          </View>
          <Text variant="secondary" color="textSecondary">
            Would have matched {formatCount(matchCount, 'email')}
          </Text>
        </View>
      </View>
      <Text variant="subject">{reason}</Text>
      <View style={styles.actions}>
        <Button
          small
          label="Accept"
          aria-label={`Accept suggestion for ${senderName}`}
          onPress={acceptSuggestion}
          style={styles.acceptButton}
        />
        <Button
          small
          variant="secondary"
          label="Edit"
          aria-label={`Edit suggestion for ${senderName}`}
          onPress={editSuggestion}
        />
        <Button
          small
          variant="text"
          label="Dismiss"
          aria-label={`Dismiss suggestion for ${senderName}`}
          onPress={dismissSuggestion}
        />
      </View>
    </Card>
  );
};

export default SuggestionCard;

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  nameLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  acceptButton: {flexGrow: 1},
});
