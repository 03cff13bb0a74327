import {selectAccount} from 'src/redux/accountSlice';
import {useAppSelector} from 'src/redux/hooks';

/** Returns the last known account, also offline. */
export const useAccount = () => {
  const account = useAppSelector(selectAccount);
  if (!account) {
    throw new Error('useAccount was called before the account was loaded.');
  }
  return account;
};
