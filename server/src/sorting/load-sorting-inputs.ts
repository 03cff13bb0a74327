import {invariant} from 'es-toolkit';
import type {EntityManager} from 'typeorm';

import type {Subscription} from '../subscriptions/subscription.entity.js';
import type {SortingContext} from './sorting-context.js';

type SubscriptionState = Pick<
  Subscription,
  'status' | 'renewalState' | 'expiresAt'
>;
type SettingsAndRules = Pick<SortingContext, 'settings' | 'rules'>;
type Row = SettingsAndRules & (SubscriptionState | {status: null});

const SORTING_INPUTS_SQL = `
  SELECT to_json(settings) AS settings, status, "renewalState", "expiresAt",
    array_to_json(ARRAY(
      SELECT enabled_rule FROM (
        SELECT id, name, "matchMode", conditions, "targetIntray", position, enabled
        FROM rule WHERE "accountId" = $1 AND enabled
      ) AS enabled_rule ORDER BY position
    )) AS rules
  FROM settings LEFT JOIN subscription USING ("accountId")
  WHERE "accountId" = $1`;

/** Reads three tables in one statement, because most syncs and actions need all of them. */
export async function loadSortingInputs(
  manager: EntityManager,
  accountId: string,
): Promise<SettingsAndRules & {subscription: SubscriptionState | null}> {
  const [row] = await manager.query<Row[]>(SORTING_INPUTS_SQL, [accountId]);
  invariant(row, `Account ${accountId} has no settings`);
  const {settings, rules, ...subscription} = row;
  return {
    settings,
    rules,
    subscription: subscription.status ? subscription : null,
  };
}
