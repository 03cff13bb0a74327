import {useCallback, useEffect} from 'react';

import {getErrorMessage, isNetworkError} from 'src/apis/apiErrors';
import {type Intray, useSyncAccountMutation} from 'src/apis/generatedApi';
import {useToast} from 'src/contexts/ToastProvider';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {selectCachedList} from 'src/redux/mail/cacheSlice';
import {
  mailRefreshRequested,
  nextPageRequested,
} from 'src/redux/mail/loadSlice';
import {selectIntrayMessages} from 'src/redux/mail/selectors';

export const useIntrayList = (intray: Intray) => {
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const [syncAccount, {isLoading: isRefreshing}] = useSyncAccountMutation();
  const messages = useAppSelector(state => selectIntrayMessages(state, intray));
  const nextCursor = useAppSelector(
    state => selectCachedList(state, intray).nextCursor,
  );
  const isOnline = useAppSelector(selectIsOnline);
  const isEmpty = messages.length === 0;

  const loadNextPage = useCallback(() => {
    if (nextCursor && isOnline) {
      dispatch(nextPageRequested(intray));
    }
  }, [dispatch, intray, nextCursor, isOnline]);

  // With every loaded row archived, there is nothing to scroll to the end of.
  useEffect(() => {
    if (isEmpty) {
      loadNextPage();
    }
  }, [isEmpty, loadNextPage]);

  const refreshList = async () => {
    const {error} = await syncAccount();
    // A successful sync reloads the lists through a listener.
    if (error && !isNetworkError(error)) {
      showToast({message: getErrorMessage(error)});
      dispatch(mailRefreshRequested());
    }
  };

  return {messages, isRefreshing, loadNextPage, refreshList};
};
