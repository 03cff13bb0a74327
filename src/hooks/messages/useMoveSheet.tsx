import {useCallback} from 'react';

import type {Intray, Message} from 'src/apis/generatedApi';
import MoveOptions from 'src/components/messages/MoveOptions';
import {useSheet} from 'src/contexts/SheetProvider';
import {formatCount} from 'src/helpers/counts';
import {getSenderName, getSubject} from 'src/helpers/messages';
import {useAppStore} from 'src/redux/hooks';
import {selectMessages} from 'src/redux/mail/selectors';
import {INTRAYS} from 'src/theme';

import {useMessageActions} from './useMessageActions';

const describeMessages = (messages: Message[]): string => {
  const [message] = messages;
  return message && messages.length === 1
    ? `${getSenderName(message)} · ${getSubject(message)}`
    : formatCount(messages.length, 'email');
};

export const useMoveSheet = () => {
  const store = useAppStore();
  const {openSheet, closeSheet} = useSheet();
  const {moveMessages} = useMessageActions();

  /** `onMoved` is not called if the sheet is dismissed or the current intray is chosen. */
  const openMoveSheet = useCallback(
    (messageIds: string[], onMoved?: () => void) => {
      const messages = selectMessages(store.getState(), messageIds);
      const currentIntray = INTRAYS.find(intray =>
        messages.every(
          message => message.intray === intray && !message.archived,
        ),
      );

      const selectIntray = (intray: Intray) => {
        closeSheet();
        if (intray !== currentIntray) {
          moveMessages(messageIds, intray);
          onMoved?.();
        }
      };

      openSheet({
        title: 'Move to',
        subtitle: describeMessages(messages),
        content: (
          <MoveOptions currentIntray={currentIntray} onSelect={selectIntray} />
        ),
      });
    },
    [store, openSheet, closeSheet, moveMessages],
  );

  return {openMoveSheet};
};
