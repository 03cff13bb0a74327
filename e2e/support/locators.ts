import type {FrameLocator, Locator, Page} from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

export function getTab(
  page: Page,
  name: 'Now' | 'Daily' | 'Weekly' | 'Rules' | 'Settings',
): Locator {
  return page.getByRole('tab', {name: new RegExp(`^${name}`)});
}

export function getConsentPage(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Google sign-in"]');
}

/** The rows of the visible list that contain `text`, or all of them. */
export function getMessageRow(page: Page, text?: string): Locator {
  return page
    .getByRole('button')
    .and(page.getByTestId('message-row'))
    .filter({hasText: text});
}
