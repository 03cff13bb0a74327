import {ApiError} from '../common/api-error.js';
import type {Account} from './account.entity.js';

export function createReconnectRequiredError(): ApiError {
  return new ApiError(
    409,
    'reconnect_required',
    'The Google grant has ended; the account must reconnect Gmail',
  );
}

export function assertConnected(account: Account): void {
  if (account.reconnectRequiredAt) {
    throw createReconnectRequiredError();
  }
}
