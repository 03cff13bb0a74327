import {type Page, expect} from '@playwright/test';

import {
  type Mailbox,
  getConsentPage,
  getMessageRow,
  getTextbox,
  pressButton,
} from '../../support';

/** Opens the newest message that contains `text`. */
export const openMessage = (page: Page, text: string) =>
  getMessageRow(page, text).first().click();

export const fillField = (page: Page, name: string, text: string) =>
  getTextbox(page, name).fill(text);

export const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();

export const expectLoading = (page: Page) =>
  expect(
    page.getByRole('progressbar', {name: 'Loading'}).first(),
  ).toBeVisible();

export const expectSheet = (page: Page, name: string) =>
  expect(page.getByRole('dialog', {name})).toBeInViewport({ratio: 0.99});

export const expectDialog = (page: Page) =>
  expect(page.getByRole('alertdialog')).toBeVisible();

export async function connectMailbox(page: Page, {emailAddress}: Mailbox) {
  await pressButton(page, /^(Connect|Reconnect) Gmail$/);
  await getConsentPage(page).getByRole('button', {name: emailAddress}).click();
}
