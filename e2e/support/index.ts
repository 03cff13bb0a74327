export {expect} from '@playwright/test';
export {type Account, signIn} from './account';
export {test} from './fixtures';
export {getConsentPage, getMessageRow, getTab, swipeRow} from './gestures';
export type {Mailbox, MessageInput} from './mailbox';
export {getMessageBody, interceptRemoteRequests} from './messageBody';
