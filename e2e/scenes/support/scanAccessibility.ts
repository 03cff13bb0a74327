import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {setColorScheme} from './rendering';

/** A phone detaches the inactive tabs. In a browser they stay behind the active one. */
const INACTIVE_TAB_SELECTOR = '[style*="z-index: -1"] > [aria-hidden="true"]';
/** Avatar initials and tab badges are pictures, but axe would count their text as part of a control's label. */
const HIDE_DECORATIONS_CSS =
  '[aria-label] [aria-hidden="true"] {visibility: hidden}';

/** Returns one line for each element with a serious or critical violation in either colour scheme. */
export async function scanAccessibility(page: Page): Promise<string[]> {
  const descriptions: string[] = [];
  await page.addStyleTag({content: HIDE_DECORATIONS_CSS});
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    const {violations} = await new AxeBuilder({page})
      .exclude(INACTIVE_TAB_SELECTOR)
      .options({resultTypes: ['violations']})
      // The default mode opens a page for each scan, which only cross-origin frames need.
      .setLegacyMode()
      .analyze();
    descriptions.push(
      ...violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) =>
          nodes.map(
            node =>
              `${id} (${colorScheme}): ${node.html} ${node.failureSummary}`,
          ),
        ),
    );
  }
  return descriptions;
}
