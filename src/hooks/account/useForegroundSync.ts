import {useEffect} from 'react';

import {accountApi} from 'src/apis/accountApi';
import {UNTRACKED} from 'src/apis/requests';
import {selectIsActiveAndOnline} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';

/** Requests a mailbox sync when the app opens, which also detects a revoked grant. */
export const useForegroundSync = () => {
  const dispatch = useAppDispatch();
  const isActiveAndOnline = useAppSelector(selectIsActiveAndOnline);

  useEffect(() => {
    if (isActiveAndOnline) {
      void dispatch(
        accountApi.endpoints.syncAccount.initiate(undefined, UNTRACKED),
      );
    }
  }, [dispatch, isActiveAndOnline]);
};
