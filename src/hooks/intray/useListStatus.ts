import type {Intray} from 'src/apis/generatedApi';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {selectCachedList} from 'src/redux/mail/cacheSlice';
import {
  mailRefreshRequested,
  selectActiveLoadKind,
  selectHasLoadFailed,
} from 'src/redux/mail/loadSlice';

export const useListStatus = (intray: Intray) => {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => selectHasLoadFailed(state, intray));

  return {
    hasFailed,
    isOnline: useAppSelector(selectIsOnline),
    isComplete: useAppSelector(
      state => selectCachedList(state, intray).extent === 'complete',
    ),
    isLoadingNextPage: useAppSelector(
      state => selectActiveLoadKind(state, intray) === 'nextPage',
    ),
    isRetrying: useAppSelector(
      state => hasFailed && selectActiveLoadKind(state, intray) !== null,
    ),
    retryLoad: () => void dispatch(mailRefreshRequested()),
  };
};
