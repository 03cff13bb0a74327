import {useEffect, useEffectEvent} from 'react';

import {useLoadMessageQuery} from 'src/apis/readingApi';
import {messageOpened} from 'src/redux/bodies/openedMessagesSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {queueMessageChange} from 'src/redux/mail/queueThunks';
import {selectMessage} from 'src/redux/mail/selectors';

/** Returns the cached row at once, and marks the message read when its body is available. */
export const useOpenedMessage = (messageId: string) => {
  const dispatch = useAppDispatch();
  const {
    data: content,
    error,
    isFetching,
    refetch,
  } = useLoadMessageQuery(messageId);
  const message =
    useAppSelector(state => selectMessage(state, messageId)) ?? content;
  const isLoaded = content !== undefined;

  const recordOpening = useEffectEvent(() => {
    dispatch(messageOpened(messageId));
    if (message?.unread) {
      dispatch(queueMessageChange([messageId], {unread: false}));
    }
  });

  useEffect(() => {
    if (!isLoaded) return undefined;
    // A dispatch re-renders the covered list synchronously, which would delay the body.
    const timer = setTimeout(() => recordOpening());
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return {
    message,
    content,
    error: isFetching ? undefined : error,
    retry: refetch,
  };
};
