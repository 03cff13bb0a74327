import {useState} from 'react';

import {getErrorCode, getErrorMessage} from 'src/apis/apiErrors';
import type {Account} from 'src/apis/generatedApi';
import {useToast} from 'src/contexts/ToastProvider';
import {useAppDispatch} from 'src/redux/hooks';
import {connectGmail} from 'src/redux/sessionThunks';

/** Refusals that the user can correct on Google's consent page. */
const REFUSALS = {
  scope_missing: {
    title: 'Mail access is required',
    description:
      'Stillpost can’t sort mail it can’t see. Try again, and tick the Gmail box.',
  },
  account_mismatch: {
    title: 'That’s a different Google account',
    description:
      'Choose the account you connected before. To use another one, sign out first.',
  },
};

export const useGmailConnection = (expectedAccount?: Account) => {
  const dispatch = useAppDispatch();
  const {showToast, hideToast} = useToast();
  const [isConnecting, setIsConnecting] = useState(false);
  const [refusalCode, setRefusalCode] = useState<keyof typeof REFUSALS>();

  const reportError = (error: unknown) => {
    const code = getErrorCode(error);
    if (code === 'scope_missing' || code === 'account_mismatch') {
      setRefusalCode(code);
    } else if (code === 'account_deleting') {
      showToast({
        message: 'Your old data is still being deleted. Try again shortly.',
      });
    } else {
      showToast({message: getErrorMessage(error)});
    }
  };

  const startConnection = async () => {
    hideToast();
    setIsConnecting(true);
    try {
      const outcome = await dispatch(connectGmail(expectedAccount));
      if (outcome === 'cancelled') {
        showToast({message: 'Sign-in cancelled. Gmail wasn’t connected.'});
      }
    } catch (error) {
      reportError(error);
    }
    setIsConnecting(false);
  };

  return {
    isConnecting,
    refusal: refusalCode && REFUSALS[refusalCode],
    startConnection,
  };
};
