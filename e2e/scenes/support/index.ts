export {
  expect,
  getMessageBody,
  getMessageRow,
  getTab,
  pressButton,
  swipeRow,
} from '../../support';
export {test} from './fixtures';
export * from './interactions';

/** The paths whose response is the account. */
export const ACCOUNT_PATHS = '/account|/account/sync';
