import {v4 as createUuid} from 'uuid';

import type {ReleasedReference, ScheduledIntray} from 'src/apis/generatedApi';
import {isHeld, listIds} from 'src/helpers/messages';
import type {AppThunk} from 'src/redux/store';

import {
  type MessageChange,
  createArchiveAllCommands,
  createUndoCommands,
  createUpdateCommands,
} from './commands';
import {type CountChanges, computeCountChanges} from './countChanges';
import {type Command, findMessages, predictMessages} from './pendingAction';
import {
  actionQueued,
  retryRequested,
  selectIsActionPending,
} from './queueSlice';
import {
  selectHeldUntilAfterMove,
  selectIntrayMessages,
  selectIntraySummary,
  selectMessageLookup,
} from './selectors';

const queueCommand =
  (
    command: Command,
    overrides?: {id?: string; countChanges?: CountChanges},
  ): AppThunk =>
  (dispatch, getState) => {
    const getMessage = selectMessageLookup(getState());
    const messages = predictMessages(command, getMessage);
    const action = {
      ...command,
      id: createUuid(),
      createdAt: new Date().toISOString(),
      attempts: 0,
      countChanges: computeCountChanges(
        findMessages(getMessage, listIds(messages)),
        messages,
      ),
      ...overrides,
    };
    dispatch(actionQueued({action, messages}));
  };

/** Returns a function that queues the undo. Only cached messages can be restored by it. */
export const queueMessageChange =
  (messageIds: string[], change: MessageChange): AppThunk<() => void> =>
  (dispatch, getState) => {
    const getMessage = selectMessageLookup(getState());
    const heldUntil =
      'intray' in change
        ? selectHeldUntilAfterMove(getState(), change.intray)
        : null;
    const commands = createUpdateCommands({
      messageIds,
      change,
      getMessage,
      heldUntil,
    });
    commands.forEach(command => dispatch(queueCommand(command)));

    return () =>
      commands
        .flatMap(({kind, payload}) =>
          createUndoCommands(
            kind,
            findMessages(getMessage, listIds(payload.messages)),
          ),
        )
        .forEach(command => dispatch(queueCommand(command)));
  };

/** Returns a function that queues the undo. `messages` need not be cached. */
export const queueArchiveAll =
  (
    intray: ScheduledIntray,
    messages: ReleasedReference[],
  ): AppThunk<() => void> =>
  dispatch => {
    const queueChanges = (changes: {archived: boolean}) =>
      createArchiveAllCommands(intray, messages, changes).forEach(
        ({command, countChanges}) =>
          dispatch(queueCommand(command, {countChanges})),
      );

    queueChanges({archived: true});
    return () => queueChanges({archived: false});
  };

export const queueRelease =
  (intray: ScheduledIntray): AppThunk =>
  (dispatch, getState) => {
    const messages = selectIntrayMessages(getState(), intray);
    const heldMessages = messages.filter(isHeld);
    const releasedMessages = messages.filter(
      ({section}) => section === 'released',
    );
    // The summary also counts the held messages on pages that are not loaded.
    const heldCount = selectIntraySummary(getState(), intray)?.heldCount ?? 0;
    const unreadCount = heldMessages.filter(message => message.unread).length;
    dispatch(
      queueCommand(
        {
          kind: 'release',
          payload: {
            intray,
            heldMessageIds: listIds(heldMessages),
            releasedMessageIds: listIds(releasedMessages),
          },
        },
        {
          countChanges: {
            [intray]: {totalCount: 0, heldCount: -heldCount, unreadCount},
          },
        },
      ),
    );
  };

/** If a send with this `idempotencyKey` is already queued, it is retried instead. */
export const queueSend =
  (draftId: string, idempotencyKey: string): AppThunk =>
  (dispatch, getState) => {
    if (selectIsActionPending(getState(), idempotencyKey)) {
      dispatch(retryRequested());
    } else {
      dispatch(
        queueCommand({kind: 'send', payload: {draftId}}, {id: idempotencyKey}),
      );
    }
  };
