import {useState} from 'react';

import {getErrorMessage} from 'src/apis/apiErrors';
import type {Message, ScheduledIntray} from 'src/apis/generatedApi';
import ArchiveAllOptions from 'src/components/messages/ArchiveAllOptions';
import {useSheet} from 'src/contexts/SheetProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {isReleasedIn, listIds} from 'src/helpers/messages';
import {useMessageActions} from 'src/hooks/messages/useMessageActions';
import {useAppStore} from 'src/redux/hooks';
import {collectReleasedMessages} from 'src/redux/mail/releasedMessages';
import {selectMessages} from 'src/redux/mail/selectors';
import {INTRAY_NAMES} from 'src/theme';

export const useArchiveAll = (intray: ScheduledIntray) => {
  const store = useAppStore();
  const {openSheet, closeSheet} = useSheet();
  const {showToast} = useToast();
  const {archiveMessages} = useMessageActions();
  const [isCollecting, setIsCollecting] = useState(false);

  const archiveReleased = (messages: Message[]) => {
    closeSheet();
    // A refresh may have changed a message while the sheet was open.
    const currentMessages = selectMessages(store.getState(), listIds(messages));
    archiveMessages(
      listIds(currentMessages.filter(message => isReleasedIn(message, intray))),
    );
  };

  const openArchiveAllSheet = async () => {
    setIsCollecting(true);
    try {
      const messages = await store.dispatch(collectReleasedMessages(intray));
      openSheet({
        title: `Clear ${INTRAY_NAMES[intray]}`,
        subtitle:
          'Mail that is waiting for its release stays. Search still finds what you archive.',
        content: (
          <ArchiveAllOptions
            messages={messages}
            onArchive={archiveReleased}
            onCancel={closeSheet}
          />
        ),
      });
    } catch (error) {
      showToast({message: getErrorMessage(error)});
    } finally {
      setIsCollecting(false);
    }
  };

  return {isCollecting, openArchiveAllSheet};
};
