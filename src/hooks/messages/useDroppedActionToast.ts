import {useToast} from 'src/contexts/ToastProvider';
import {formatCount} from 'src/helpers/counts';
import type {ReleaseCommand, UpdateCommand} from 'src/redux/mail/pendingAction';
import {actionDropped} from 'src/redux/mail/queueSlice';
import {useActionListener} from 'src/redux/useActionListener';
import {INTRAY_NAMES} from 'src/theme';

const describeCommand = (command: UpdateCommand | ReleaseCommand): string => {
  if (command.kind === 'release')
    return `release ${INTRAY_NAMES[command.payload.intray]}`;

  const {messages, changes} = command.payload;
  const object = formatCount(messages.length, 'email');
  switch (command.kind) {
    case 'move':
      return `move ${object}`;
    case 'archive':
      return `${changes.archived ? 'archive' : 'unarchive'} ${object}`;
    case 'markUnread':
      return `mark ${object} as ${changes.unread ? 'unread' : 'read'}`;
  }
};

/** Reports each dropped action, except a send, which its draft reports. */
export const useDroppedActionToast = () => {
  const {showToast} = useToast();

  useActionListener(actionDropped.match, ({payload: action}) => {
    if (action.kind !== 'send') {
      showToast({
        message: `Couldn’t ${describeCommand(action)}. Please try again.`,
      });
    }
  });
};
