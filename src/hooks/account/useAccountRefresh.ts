import {useGetAccountQuery, useGetSettingsQuery} from 'src/apis/accountApi';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';

import {useAccount} from './useAccount';

const IDLE_POLL_INTERVAL_MS = 30_000;
const IMPORT_POLL_INTERVAL_MS = 1000;
// NetInfo reports nothing when an unreachable server recovers; this poll does.
const OFFLINE_POLL_INTERVAL_MS = 3000;

/** Keeps the persisted account and settings current while the app is active. */
export const useAccountRefresh = () => {
  const isOnline = useAppSelector(selectIsOnline);
  const {importProgress, sortingState} = useAccount();
  const isImporting =
    importProgress?.isComplete === false &&
    sortingState !== 'reconnectRequired';
  const onlineIntervalMs = isImporting
    ? IMPORT_POLL_INTERVAL_MS
    : IDLE_POLL_INTERVAL_MS;

  useGetAccountQuery(undefined, {
    pollingInterval: isOnline ? onlineIntervalMs : OFFLINE_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  useGetSettingsQuery();
};
