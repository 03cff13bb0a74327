import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Intray} from 'src/apis/generatedApi';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {selectCanRefreshMail} from 'src/redux/mail/loadListeners';
import {checkRequested} from 'src/redux/mail/loadSlice';

import {useIsImporting} from './useImportProgress';

const POLL_INTERVAL_MS = 10_000;
const IMPORT_POLL_INTERVAL_MS = 750;

/** Checks for changes when the screen gains focus, and periodically while it has focus. */
export const useIntrayPolling = (intray: Intray) => {
  const dispatch = useAppDispatch();
  const canRefresh = useAppSelector(selectCanRefreshMail);
  const intervalMs = useIsImporting()
    ? IMPORT_POLL_INTERVAL_MS
    : POLL_INTERVAL_MS;

  useFocusEffect(
    useCallback(() => {
      if (!canRefresh) return undefined;
      const requestCheck = () => dispatch(checkRequested(intray));
      // A synchronous dispatch would start two requests before the screen is shown.
      const initialTimer = setTimeout(requestCheck);
      const pollTimer = setInterval(requestCheck, intervalMs);
      return () => {
        clearTimeout(initialTimer);
        clearInterval(pollTimer);
      };
    }, [dispatch, intray, canRefresh, intervalMs]),
  );
};
