import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import SkeletonRows from 'src/components/indicators/SkeletonRows';
import MessageRow from 'src/components/messages/MessageRow';
import Card from 'src/components/ui/Card';
import Text from 'src/components/ui/Text';
import {formatCount} from 'src/helpers/counts';
import {useHeldMessages} from 'src/hooks/account/useHeldMessages';
import {spacing} from 'src/theme';

const formatTitle = (heldCount: number) => {
  if (heldCount === 0) return 'Some mail may still be waiting';
  return `${formatCount(heldCount, 'email')} ${heldCount === 1 ? 'is' : 'are'} still waiting`;
};

const HeldMailCard = () => {
  const {messages, heldCount, ...query} = useHeldMessages();

  if (query.isLoading) {
    return (
      <Card variant="plain">
        <SkeletonRows rowCount={2} />
      </Card>
    );
  }
  if (messages.length === 0 && !query.hasError) return null;

  return (
    <Card variant="plain" style={styles.card}>
      <Text variant="subjectStrong">{formatTitle(heldCount)}</Text>
      <Text variant="secondary" color="textSecondary">
        Until you reconnect, waiting mail is safe in Gmail under Triage/Daily
        and Triage/Weekly.
      </Text>
      <View style={styles.rows}>
        {messages.map(message => (
          <MessageRow key={message.id} message={message} showLocation />
        ))}
      </View>
      {query.hasError && (
        <Button
          small
          label="Load the list again"
          variant="secondary"
          onPress={query.retry}
        />
      )}
      {query.hasNextPage && !query.hasError && (
        <Button
          small
          label="Show more"
          variant="secondary"
          busy={query.isLoadingNextPage}
          onPress={query.loadNextPage}
        />
      )}
    </Card>
  );
};

export default HeldMailCard;

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  // MessageRow has its own gutter.
  rows: {marginHorizontal: -spacing.lg},
});
