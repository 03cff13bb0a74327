export {expect} from '@playwright/test';
export {type Account, signIn} from './account';
export {test} from './fixtures';
export {pressButton, swipeRow} from './gestures';
export {
  getButton,
  getConsentPage,
  getMessageRow,
  getTab,
  getTextbox,
} from './locators';
export type {Mailbox, MessageInput} from './mailbox';
export {getMessageBody, interceptRemoteRequests} from './messageBody';
