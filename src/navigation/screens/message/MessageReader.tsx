import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {getErrorCode} from 'src/apis/apiErrors';
import {isMissingMessageCode} from 'src/apis/readingApi';
import {BUTTON_HEIGHT} from 'src/components/buttons/Button';
import IconButton from 'src/components/buttons/IconButton';
import SkeletonRows from 'src/components/indicators/SkeletonRows';
import DeferredContent from 'src/components/ui/DeferredContent';
import Divider from 'src/components/ui/Divider';
import Screen from 'src/components/ui/Screen';
import StackHeader from 'src/components/ui/StackHeader';
import {useMessageActions} from 'src/hooks/messages/useMessageActions';
import {useMailLinks} from 'src/hooks/reading/useMailLinks';
import {useOpenedMessage} from 'src/hooks/reading/useOpenedMessage';

import Conversation from './Conversation';
import MessageActionBar from './MessageActionBar';
import MessageContentView from './MessageContentView';
import MessageTitle from './MessageTitle';
import ResponseButtons from './ResponseButtons';
import SenderHeader from './SenderHeader';

type MessageReaderProps = {messageId: string};

/** The body's WebView is slow to start, so it mounts first. The buttons follow as the screen starts to slide in. */
const MessageReader = ({messageId}: MessageReaderProps) => {
  const navigation = useNavigation();
  const {message, content, error, retry} = useOpenedMessage(messageId);
  const {setMessagesUnread} = useMessageActions();
  const {openLink} = useMailLinks();
  const isDeleted = isMissingMessageCode(getErrorCode(error));

  const markUnread = () => {
    setMessagesUnread([messageId], true);
    navigation.goBack();
  };

  const header = (
    <StackHeader onBack={() => navigation.goBack()}>
      <DeferredContent>
        <IconButton
          icon="mail-unread-outline"
          label="Mark unread"
          disabled={!message || isDeleted}
          onPress={markUnread}
        />
        <IconButton
          icon="open-outline"
          label="Open in browser"
          disabled={!content}
          onPress={() => content && openLink(content.webUrl)}
        />
      </DeferredContent>
    </StackHeader>
  );

  return (
    <Screen
      scrollable
      padded
      header={header}
      footer={
        message &&
        !isDeleted && (
          <View style={styles.footer}>
            <DeferredContent>
              <MessageActionBar message={message} />
            </DeferredContent>
          </View>
        )
      }>
      {message && (
        <>
          <MessageTitle message={message} />
          <Divider />
          {!isDeleted && (
            <DeferredContent>
              <Conversation message={message} />
            </DeferredContent>
          )}
          <SenderHeader
            from={{name: message.fromName, address: message.fromAddress}}
            receivedAt={message.receivedAt}
            content={content}
          />
        </>
      )}
      {!message && !error && <SkeletonRows rowCount={1} lineCount={2} />}
      <MessageContentView
        messageId={messageId}
        snippet={message?.snippet}
        content={content}
        error={error}
        onRetry={retry}
      />
      {content && (
        <DeferredContent>
          <ResponseButtons
            messageId={messageId}
            canReplyAll={content.replyAllCcAddresses.length > 0}
          />
        </DeferredContent>
      )}
    </Screen>
  );
};

export default MessageReader;

const styles = StyleSheet.create({
  footer: {minHeight: BUTTON_HEIGHT},
});
