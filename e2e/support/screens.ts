import type { LoginBody } from '@third-exit/core/api';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

/** Screens lower in the navigation stack stay in the DOM, so a text locator has to exclude hidden elements. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the route card or the History row that has the title. */
export function getListItem(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Fails unless the element becomes visible before the action timeout. */
export function expectVisible(locator: Locator): Promise<void> {
  return locator.waitFor({ state: 'visible' });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function fillField(page: Page, label: string, value: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

export async function acceptDisclaimer(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await tapButton(page, 'Next');
}

/** Navigates from a fresh install to Home. */
export async function signIn(page: Page, { phone, password }: LoginBody): Promise<void> {
  await acceptDisclaimer(page);
  await fillField(page, 'Mobile number', phone);
  await fillField(page, 'Password', password);
  await tapButton(page, 'Sign in');
  await expectVisible(getButton(page, 'Ask for a practice'));
}

export async function selectTown(page: Page, query: string, townName: string): Promise<void> {
  await fillField(page, 'Search towns', query);
  await getListItem(page, townName).click();
}

/** Navigates from Home to Preview, and waits until the route's tiles are stored. */
export async function previewSavedRoute(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Saved routes');
  await expectVisible(page.getByRole('heading', { name: 'Saved routes' }));
  await getListItem(page, title).click();
  await expectVisible(getText(page, 'Available offline'));
}

/** Navigates from Preview to Simulation, and selects 4x. */
export async function startSimulation(page: Page): Promise<void> {
  await tapButton(page, 'Simulate');
  await page.getByRole('radio', { name: '4×' }).click();
}

/** Returns the progress that Simulation shows, such as "1 of 12". */
export function readProgress(page: Page): Promise<string> {
  return getText(page, /^\d+ of \d+$/).innerText();
}

/** A list renders only the items near its viewport, so this scrolls down until the item exists. */
export async function scrollToListItem(page: Page, title: string): Promise<Locator> {
  const item = getListItem(page, title);
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await expect
    .poll(async () => {
      if (await item.isVisible()) return true;
      await page.mouse.wheel(0, height / 4);
      return false;
    })
    .toBe(true);
  return item;
}
