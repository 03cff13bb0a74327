import {uniqBy} from 'es-toolkit';
import {useMemo} from 'react';

import type {
  Intray,
  Message,
  ReleasedReference,
  ScheduledIntray,
} from 'src/apis/generatedApi';
import type {ToastOptions} from 'src/components/indicators/Toast';
import {useToast} from 'src/contexts/ToastProvider';
import {formatCount} from 'src/helpers/counts';
import {getSenderName, listIds} from 'src/helpers/messages';
import {useSenderRuleEditor} from 'src/hooks/rules/useSenderRuleEditor';
import {useAppStore} from 'src/redux/hooks';
import type {MessageChange} from 'src/redux/mail/commands';
import {queueArchiveAll, queueMessageChange} from 'src/redux/mail/queueThunks';
import {selectMessages} from 'src/redux/mail/selectors';
import {selectIsQueueFull} from 'src/redux/mail/storageLimits';
import type {AppThunk} from 'src/redux/store';
import {INTRAY_NAMES} from 'src/theme';

/** "Archived", "Moved 3 emails to Now" or "Marked as read". */
const describeChange = (
  change: MessageChange,
  messageCount: number,
): string => {
  const object =
    messageCount === 1 ? '' : ` ${formatCount(messageCount, 'email')}`;
  if ('intray' in change)
    return `Moved${object} to ${INTRAY_NAMES[change.intray]}`;
  if ('unread' in change)
    return `Marked${object} as ${change.unread ? 'unread' : 'read'}`;
  return `Archived${object}`;
};

/** Returns the first message if all of them are from one address. */
const findSingleSenderMessage = (messages: Message[]): Message | undefined => {
  const [message, ...otherSenders] = uniqBy(messages, ({fromAddress}) =>
    fromAddress.toLowerCase(),
  );
  return message?.fromAddress && otherSenders.length === 0
    ? message
    : undefined;
};

/** Queues changes to one or many messages, each with a toast that offers Undo. */
export const useMessageActions = () => {
  const store = useAppStore();
  const {showToast} = useToast();
  const {openSenderRuleEditor} = useSenderRuleEditor();

  return useMemo(() => {
    const queueWithUndo = (
      queueChange: AppThunk<() => void>,
      change: MessageChange,
      messageCount: number,
      secondaryAction?: ToastOptions['secondaryAction'],
    ) => {
      if (messageCount === 0) return;
      if (selectIsQueueFull(store.getState())) {
        showToast({
          message:
            'Too many changes are waiting to sync. Try again once you’re back online.',
        });
        return;
      }
      const undoChange = store.dispatch(queueChange);
      showToast({
        message: describeChange(change, messageCount),
        action: {label: 'Undo', onPress: undoChange},
        secondaryAction,
      });
    };

    const changeMessages = (
      messageIds: string[],
      change: MessageChange,
      secondaryAction?: ToastOptions['secondaryAction'],
    ) =>
      queueWithUndo(
        queueMessageChange(messageIds, change),
        change,
        messageIds.length,
        secondaryAction,
      );

    const createRuleAction = (
      {id, fromName, fromAddress}: Message,
      targetIntray: Intray,
    ) => ({
      label: `Always do this for ${getSenderName({fromName, fromAddress})}`,
      onPress: () =>
        openSenderRuleEditor({
          fromName,
          fromAddress,
          targetIntray,
          correctedMessageId: id,
        }),
    });

    return {
      archiveMessages: (messageIds: string[]) =>
        changeMessages(messageIds, {archived: true}),
      archiveAll: (intray: ScheduledIntray, messages: ReleasedReference[]) =>
        queueWithUndo(
          queueArchiveAll(intray, messages),
          {archived: true},
          messages.length,
        ),
      setMessagesUnread: (messageIds: string[], unread: boolean) =>
        changeMessages(messageIds, {unread}),
      moveMessages: (messageIds: string[], intray: Intray) => {
        const messages = selectMessages(store.getState(), messageIds).filter(
          message => message.archived || message.intray !== intray,
        );
        const senderMessage = findSingleSenderMessage(messages);
        changeMessages(
          listIds(messages),
          {intray},
          senderMessage && createRuleAction(senderMessage, intray),
        );
      },
    };
  }, [store, showToast, openSenderRuleEditor]);
};
