import {useNavigation} from '@react-navigation/native';
import {isAnyOf} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {getErrorCode} from 'src/apis/apiErrors';
import {useToast} from 'src/contexts/ToastProvider';
import {selectIsActiveAndOnline} from 'src/redux/connectionSlice';
import {draftWriteFailed} from 'src/redux/drafts/draftPersistence';
import {refreshUnconfirmedSends} from 'src/redux/drafts/draftThunks';
import {
  selectHasUnconfirmedDrafts,
  sendConfirmed,
} from 'src/redux/drafts/draftsSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {sendFailed, sendSucceeded} from 'src/redux/mail/queueSlice';
import {useActionListener} from 'src/redux/useActionListener';

const STATUS_POLL_INTERVAL_MS = 5000;

const isSendSuccess = isAnyOf(sendSucceeded, sendConfirmed);

/** Reports each send's outcome and each failed save, and polls the sends whose outcome is unknown. */
export const useSendOutcomes = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const shouldPoll = useAppSelector(
    state =>
      selectHasUnconfirmedDrafts(state) && selectIsActiveAndOnline(state),
  );

  useActionListener(isSendSuccess, () => showToast({message: 'Sent'}));

  useActionListener(sendFailed.match, ({payload: {draftId, error}}) =>
    showToast({
      message:
        getErrorCode(error) === 'send_unconfirmed'
          ? 'Gmail hasn’t confirmed your email yet'
          : 'Not sent. Your draft is saved.',
      action: {
        label: 'Open',
        onPress: () => navigation.navigate('Compose', {draftId}),
      },
    }),
  );

  useActionListener(draftWriteFailed.match, () =>
    showToast({message: 'Draft not saved. Free up some space on this phone.'}),
  );

  useEffect(() => {
    if (!shouldPoll) {
      return undefined;
    }
    const timer = setInterval(
      () => void dispatch(refreshUnconfirmedSends()),
      STATUS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, shouldPoll]);
};
