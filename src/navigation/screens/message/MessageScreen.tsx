import type {SignedInScreenProps} from 'src/navigation/types';

import MessageReader from './MessageReader';

/** A notification can replace `messageId` while the screen is open, hence the key. */
const MessageScreen = ({route: {params}}: SignedInScreenProps<'Message'>) => (
  <MessageReader key={params.messageId} messageId={params.messageId} />
);

export default MessageScreen;
