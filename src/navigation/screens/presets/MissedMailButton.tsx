import {StyleSheet} from 'react-native';

import type {MessageSummary} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import Avatar from 'src/components/ui/Avatar';
import ListRow from 'src/components/ui/ListRow';
import Text from 'src/components/ui/Text';
import {useSheet} from 'src/contexts/SheetProvider';
import {formatNumber} from 'src/helpers/counts';
import {getSenderName, getSubject} from 'src/helpers/messages';
import {useOpenMessage} from 'src/hooks/messages/useOpenMessage';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {spacing} from 'src/theme';

type MissedMailButtonProps = {
  missedCount: number;
  /** The newest of the missed messages. */
  messages: MessageSummary[];
};

const MissedMailButton = ({missedCount, messages}: MissedMailButtonProps) => {
  const openMessage = useOpenMessage();
  const {openSheet, closeSheet} = useSheet();
  const {formatRowTime} = useTimeFormat();

  const renderMessage = (message: MessageSummary) => (
    <ListRow
      key={message.id}
      leading={<Avatar name={message.fromName} address={message.fromAddress} />}
      title={getSenderName(message)}
      subtitle={getSubject(message)}
      trailing={
        <Text variant="caption" color="textSecondary">
          {formatRowTime(message.receivedAt)}
        </Text>
      }
      onPress={() => {
        closeSheet();
        openMessage(message);
      }}
    />
  );

  const openMissedMailSheet = () =>
    openSheet({
      title:
        missedCount > messages.length
          ? `The newest ${messages.length} they would have missed`
          : 'What they would have missed',
      subtitle:
        'You answered these emails, but they would have waited for a release.',
      content: messages.map(renderMessage),
    });

  return (
    <Button
      small
      variant="accent"
      label={`See the ${formatNumber(missedCount)} they would have missed`}
      onPress={openMissedMailSheet}
      style={styles.button}
    />
  );
};

export default MissedMailButton;

const styles = StyleSheet.create({
  // The margins align the label with the text above, and keep the whole touch target.
  button: {
    alignSelf: 'flex-start',
    marginStart: -spacing.lg,
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
  },
});
