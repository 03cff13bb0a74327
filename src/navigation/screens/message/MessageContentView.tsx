import {StyleSheet, View} from 'react-native';

import type {MessageContent} from 'src/apis/generatedApi';
import Spinner from 'src/components/indicators/Spinner';
import Text from 'src/components/ui/Text';
import {spacing} from 'src/theme';

import AttachmentRow from './AttachmentRow';
import LoadFailureNotice from './LoadFailureNotice';
import MessageBody from './MessageBody';

type MessageContentViewProps = {
  messageId: string;
  /** Shown until `content` has loaded. */
  snippet: string | undefined;
  content: MessageContent | undefined;
  error: unknown;
  onRetry: () => void;
};

const MessageContentView = ({
  messageId,
  snippet,
  content,
  error,
  onRetry,
}: MessageContentViewProps) => {
  if (!content) {
    return (
      <View style={styles.content}>
        {snippet ? <Text color="textSecondary">{snippet}</Text> : null}
        {error ? (
          <LoadFailureNotice error={error} onRetry={onRetry} />
        ) : (
          <Spinner />
        )}
      </View>
    );
  }

  return (
    <View style={styles.content}>
      <MessageBody content={content} />
      {content.attachments.length > 0 && (
        <View style={styles.attachments}>
          {content.attachments.map(attachment => (
            <AttachmentRow
              key={attachment.index}
              messageId={messageId}
              attachment={attachment}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default MessageContentView;

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingBottom: spacing.lg},
  attachments: {gap: spacing.sm},
});
