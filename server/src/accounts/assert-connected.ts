import {ApiError} from '../common/api-error.js';
import type {Account} from './account.entity.js';

export function assertConnected(account: Account): void {
  if (account.reconnectRequiredAt) {
    throw new ApiError(
      409,
      'reconnect_required',
      'The Google grant has ended; sign in again',
    );
  }
}
