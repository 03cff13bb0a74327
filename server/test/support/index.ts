export {ApiClient, requireSuccess} from '../../dev/api-client.js';
export type {MessageInput} from '../../dev/fakes/gmail/fake-mailbox.js';
export {buildRawMessage} from '../../dev/fakes/raw-message.js';
export {waitUntil} from '../../dev/wait-until.js';
export type {TestAccount, TestAccountOptions} from './test-account.js';
export {type TestServer, startTestServer} from './test-server.js';
