import {useState} from 'react';

import {getErrorCode, getErrorMessage} from 'src/apis/apiErrors';
import type {Account} from 'src/apis/generatedApi';
import {useToast} from 'src/contexts/ToastProvider';
import {useAppDispatch} from 'src/redux/hooks';
import {connectGmail} from 'src/redux/sessionThunks';

/** Refusals that the user can correct on Google's consent page. */
export type ConnectionRefusal = 'scope_missing' | 'account_mismatch';

export const useGmailConnection = (expectedAccount?: Account) => {
  const dispatch = useAppDispatch();
  const {showToast, hideToast} = useToast();
  const [isConnecting, setIsConnecting] = useState(false);
  const [refusal, setRefusal] = useState<ConnectionRefusal | null>(null);

  const reportError = (error: unknown) => {
    const code = getErrorCode(error);
    if (code === 'scope_missing' || code === 'account_mismatch') {
      setRefusal(code);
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

  return {isConnecting, refusal, startConnection};
};
