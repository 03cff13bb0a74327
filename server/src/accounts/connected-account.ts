import {type FindOptionsWhere, IsNull} from 'typeorm';

import type {Account} from './account.entity.js';

/** Matches the accounts whose mailbox a background job may read. */
export const CONNECTED_ACCOUNT: FindOptionsWhere<Account> = {
  reconnectRequiredAt: IsNull(),
  deletionRequestedAt: IsNull(),
};
