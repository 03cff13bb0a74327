import type {Account} from '../accounts/account.entity.js';
import {DAY_MS, addMilliseconds} from '../common/durations.js';

const IMPORT_PERIOD_MS = 30 * DAY_MS;

export function getImportPeriodStart({
  setupCompletedAt,
  createdAt,
}: Account): Date {
  return addMilliseconds(setupCompletedAt ?? createdAt, -IMPORT_PERIOD_MS);
}
