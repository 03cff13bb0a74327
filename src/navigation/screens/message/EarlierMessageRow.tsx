import {useState} from 'react';
import {StyleSheet} from 'react-native';

import type {EarlierMessage} from 'src/apis/generatedApi';
import {useGetMessageContentQuery} from 'src/apis/readingApi';
import Touchable from 'src/components/buttons/Touchable';
import Text from 'src/components/ui/Text';
import {getSenderName} from 'src/helpers/messages';
import {useRecipientSummary} from 'src/hooks/reading/useRecipientSummary';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

import MessageContentView from './MessageContentView';

type EarlierMessageRowProps = {message: EarlierMessage};

const EarlierMessageRow = ({
  message: {id, from, isFromUser, snippet, receivedAt},
}: EarlierMessageRowProps) => {
  const {formatRowTime} = useTimeFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    data: content,
    error,
    isFetching,
    refetch,
  } = useGetMessageContentQuery(
    {id},
    {skip: !isExpanded, refetchOnFocus: false},
  );
  const recipientSummary = useRecipientSummary(content);

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Text variant="subjectStrong" numberOfLines={1} style={styles.sender}>
          {isFromUser
            ? 'You'
            : getSenderName({fromName: from.name, fromAddress: from.address})}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          style={styles.snippet}>
          {isExpanded ? recipientSummary : snippet}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRowTime(receivedAt)}
        </Text>
      </Touchable>
      {isExpanded && (
        <MessageContentView
          messageId={id}
          snippet={snippet}
          content={content}
          error={isFetching ? undefined : error}
          onRetry={refetch}
        />
      )}
    </>
  );
};

export default EarlierMessageRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  sender: {maxWidth: '45%'},
  snippet: {flex: 1},
});
