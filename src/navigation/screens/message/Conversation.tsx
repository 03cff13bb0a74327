import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Message} from 'src/apis/generatedApi';
import {useGetConversationQuery} from 'src/apis/readingApi';
import Button from 'src/components/buttons/Button';
import Banner from 'src/components/ui/Banner';
import Divider from 'src/components/ui/Divider';
import {formatCount} from 'src/helpers/counts';
import {spacing} from 'src/theme';

import EarlierMessageRow from './EarlierMessageRow';

const MAX_INITIAL_ROW_COUNT = 3;

type ConversationProps = {message: Message};

/** The earlier messages of the thread, collapsed. */
const Conversation = ({message: {id, threadId}}: ConversationProps) => {
  const {data, error, isFetching, refetch} = useGetConversationQuery(
    {id},
    {refetchOnFocus: false},
  );
  const [showsAll, setShowsAll] = useState(false);
  const messages = data?.items ?? [];
  // The button that reveals the hidden messages takes one of the rows.
  const hiddenCount =
    showsAll || messages.length <= MAX_INITIAL_ROW_COUNT
      ? 0
      : messages.length - MAX_INITIAL_ROW_COUNT + 1;
  // A thread has the id of its first message.
  const hasEarlierMessages = id !== threadId;

  return (
    <View>
      {error && !data && hasEarlierMessages && (
        <Banner
          tone="neutral"
          icon="alert-circle"
          title="Earlier emails didn’t load"
          action={{label: 'Retry', onPress: refetch, busy: isFetching}}
          style={styles.banner}
        />
      )}
      {hiddenCount > 0 && (
        <>
          <Button
            small
            variant="accent"
            label={`Show ${formatCount(hiddenCount, 'earlier email')}`}
            onPress={() => setShowsAll(true)}
          />
          <Divider />
        </>
      )}
      {messages.slice(hiddenCount).map(earlierMessage => (
        <View key={earlierMessage.id}>
          <EarlierMessageRow message={earlierMessage} />
          <Divider />
        </View>
      ))}
    </View>
  );
};

export default memo(Conversation);

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
});
