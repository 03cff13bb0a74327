import {useState} from 'react';

import type {MessageContent} from 'src/apis/generatedApi';
import Banner from 'src/components/ui/Banner';
import Text from 'src/components/ui/Text';
import {useMailLinks} from 'src/hooks/reading/useMailLinks';

import MailDocumentView from './MailDocumentView';

type MessageBodyProps = {content: MessageContent};

const MessageBody = ({
  content: {html, hasBackground, hasRemoteImages, webUrl},
}: MessageBodyProps) => {
  const {openLink} = useMailLinks();
  const [showsRemoteImages, setShowsRemoteImages] = useState(false);

  if (html === null) {
    return (
      <Banner
        tone="neutral"
        title="Too large to show"
        description="This email is over 5 MB."
        action={{label: 'Open in browser', onPress: () => openLink(webUrl)}}
      />
    );
  }
  if (html === '') {
    return <Text color="textSecondary">This email has no text.</Text>;
  }
  return (
    <>
      {hasRemoteImages && !showsRemoteImages && (
        <Banner
          tone="neutral"
          icon="shield-checkmark-outline"
          title="Images are hidden for privacy"
          action={{label: 'Show', onPress: () => setShowsRemoteImages(true)}}
        />
      )}
      <MailDocumentView
        html={html}
        hasBackground={hasBackground}
        showsRemoteImages={showsRemoteImages}
        onLinkPress={openLink}
      />
    </>
  );
};

export default MessageBody;
