import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const LEAKED_VALUE = /\b(undefined|NaN|Invalid Date)\b|\[object \w+\]/;

/** These rules are about moving through a web page with the Tab key, which a phone does not do. */
const KEYBOARD_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

/** React Native Web renders a Pressable that has no role as a focusable `div`. */
const CONTROL_WITHOUT_ROLE =
  'div[tabindex="0"]:not([role], [aria-hidden="true"], [aria-hidden="true"] *):visible';

/**
 * axe does not judge contrast over a gradient. The color under the screens' gradient is its top end,
 * on which text has the least contrast in both schemes.
 */
const HIDE_GRADIENTS = '[style*="linear-gradient"] { background-image: none !important; }';

async function findLeakedValues(page: Page): Promise<string[]> {
  // The accessibility tree holds labels and field values as well as text.
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  return lines
    .filter((line) => LEAKED_VALUE.test(line))
    .map((line) => `leaked value: ${line.trim()}`);
}

async function findControlsWithoutRole(page: Page): Promise<string[]> {
  const texts = await page.locator(CONTROL_WITHOUT_ROLE).allInnerTexts();
  return texts.map((text) => `control without a role: "${text.slice(0, 80)}"`);
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const gradientStyle = await page.addStyleTag({ content: HIDE_GRADIENTS });
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(KEYBOARD_RULES)
    // Avoids opening a second page, which axe needs only for cross-origin frames.
    .setLegacyMode()
    .analyze();
  await gradientStyle.evaluate((element: HTMLElement) => element.remove());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Describes each leaked value, unlabelled control and serious axe violation on the screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  return [
    ...(await findLeakedValues(page)),
    ...(await findControlsWithoutRole(page)),
    ...(await findAxeViolations(page)),
  ];
}
