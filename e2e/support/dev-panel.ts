import type { Page } from 'playwright-core';
import { tapButton } from './screens';

/** Sets a simulated condition: a checkbox for a boolean `value`, and otherwise a select. */
export async function setCondition(page: Page, label: string, value: boolean | string): Promise<void> {
  await tapButton(page, 'Dev panel');
  const control = page.getByRole('complementary').getByLabel(label);
  if (typeof value === 'boolean') await control.setChecked(value);
  else await control.selectOption(value);
  await tapButton(page, 'Dev panel');
}

/** Returns every text that the app has passed to the speech adapter, oldest first. */
export function readTranscript(page: Page): Promise<string[]> {
  return page.locator('[aria-label="Transcript"] li').allTextContents();
}

/** Returns the distance along the route at which the map draws the car. */
export async function readCarOffsetM(page: Page): Promise<number> {
  return Number(await page.getByLabel('Route offset').textContent());
}
