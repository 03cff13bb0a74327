import {StyleSheet} from 'react-native';

import Button from 'src/components/buttons/Button';
import SkeletonRows from 'src/components/indicators/SkeletonRows';
import Avatar from 'src/components/ui/Avatar';
import Card from 'src/components/ui/Card';
import ListRow from 'src/components/ui/ListRow';
import Text from 'src/components/ui/Text';
import {formatCount, formatNumber} from 'src/helpers/counts';
import {useHeldMessages} from 'src/hooks/account/useHeldMessages';
import {spacing} from 'src/theme';

const formatTitle = (heldCount: number) => {
  if (heldCount === 0) return 'Some mail may still be waiting';
  return `${formatCount(heldCount, 'email')} ${heldCount === 1 ? 'is' : 'are'} still waiting`;
};

const HeldMailCard = () => {
  const {messages, heldCount, isLoading, isError, refetch} = useHeldMessages();
  const unlistedCount = heldCount - messages.length;

  if (isLoading) {
    return (
      <Card variant="plain">
        <SkeletonRows rowCount={2} lineCount={2} />
      </Card>
    );
  }
  if (heldCount === 0 && !isError) return null;

  return (
    <Card variant="plain" style={styles.card}>
      <Text variant="subjectStrong">{formatTitle(heldCount)}</Text>
      <Text variant="secondary" color="textSecondary">
        Waiting mail is safe in Gmail under Triage/Daily and Triage/Weekly.
        Reconnect to get it back in your inbox.
      </Text>
      {messages.map(({id, fromName, fromAddress, subject}) => (
        <ListRow
          key={id}
          leading={<Avatar name={fromName} address={fromAddress} size={36} />}
          title={fromName || fromAddress}
          subtitle={subject}
        />
      ))}
      {messages.length > 0 && unlistedCount > 0 && (
        <Text variant="secondary" color="textSecondary" centered>
          and {formatNumber(unlistedCount)} more
        </Text>
      )}
      {isError && (
        <Button
          small
          label="Load the list again"
          variant="secondary"
          onPress={refetch}
        />
      )}
    </Card>
  );
};

export default HeldMailCard;

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
});
