import {useState} from 'react';

import {getErrorMessage} from 'src/apis/apiErrors';
import type {ReleasedReference, ScheduledIntray} from 'src/apis/generatedApi';
import ArchiveAllOptions from 'src/components/messages/ArchiveAllOptions';
import {useSheet} from 'src/contexts/SheetProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {useMessageActions} from 'src/hooks/messages/useMessageActions';
import {useAppStore} from 'src/redux/hooks';
import {
  collectReleasedMessages,
  selectReleasedReferences,
} from 'src/redux/mail/releasedMessages';
import {INTRAY_NAMES} from 'src/theme';

export const useArchiveAll = (intray: ScheduledIntray) => {
  const store = useAppStore();
  const {openSheet, closeSheet} = useSheet();
  const {showToast} = useToast();
  const {archiveAll} = useMessageActions();
  const [isCollecting, setIsCollecting] = useState(false);

  const archiveReleased = (messages: ReleasedReference[]) => {
    closeSheet();
    // A refresh may have changed a message while the sheet was open.
    archiveAll(
      intray,
      selectReleasedReferences(store.getState(), intray, messages),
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
