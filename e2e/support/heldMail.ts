import {expect} from '@playwright/test';

import type {Account} from './account';

export const SHOP_MESSAGE = {
  from: 'Parcel Post <orders@shop.test>',
  subject: 'Your order has shipped',
};

/** Adds a Daily rule for SHOP_MESSAGE, delivers one, and returns its id. */
export async function createHeldMessage({createDomainRule, mailbox}: Account) {
  await createDomainRule('Deliveries', 'shop.test', 'daily');
  const {id} = await mailbox.deliverMessage(SHOP_MESSAGE);
  expect(await mailbox.getLabelNames(id)).not.toContain('INBOX');
  return id;
}
