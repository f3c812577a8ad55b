import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';
import { sampleAccounts } from '../../dev/sample-campus/accounts';
import { chooseAccount } from './sign-in';

type TabName = 'Home' | 'Schedule' | 'Map' | 'Shuttles' | 'More';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const card = (page: Page, name: string | RegExp) => page.getByRole('region', { name });
export const screenTitle = (page: Page) => page.getByRole('heading', { level: 1 });

const tab = (page: Page, name: TabName) => page.getByRole('navigation').getByRole('link', { name });

/** The keys and values in one of the browser's two stores. */
export function readStore(page: Page, store: 'shared' | 'personal') {
  return page.evaluate(async (name) => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const entries = (await done(indexedDB.open(name))).transaction('entries').objectStore('entries');
    const [keys, values] = await Promise.all([done(entries.getAllKeys()), done(entries.getAll())]);
    return keys.map((key, index) => `${key} ${values[index]}`).join('\n');
  }, `app-${store}`);
}

async function navigateFromHome(page: Page, path: string) {
  await expect(tab(page, 'Home')).toBeVisible();
  await expect.poll(() => readStore(page, 'shared')).toContain('preference.persona');
  if (path !== '/') await page.goto(`/app${path}`);
}

export async function openAsGuest(page: Page, path = '/') {
  await page.goto('/app/');
  await button(page, /^Guest/).click();
  await navigateFromHome(page, path);
}

/** Signs in from the persona picker, through the sign-on page. */
export async function openSignedIn(page: Page, account: keyof typeof sampleAccounts, path = '/') {
  await page.goto('/app/');
  await button(
    page,
    sampleAccounts[account].affiliations.includes('student') ? /^Student/ : /^Faculty/,
  ).click();
  await chooseAccount(page, account);
  await navigateFromHome(page, path);
}

/** Opens a tab at its first screen. */
export async function openTab(page: Page, name: TabName) {
  await tab(page, name).click();
  await expect(tab(page, name)).toHaveAttribute('aria-current', 'page');
  await tab(page, name).click();
  const path = await tab(page, name).getAttribute('href');
  await expect(page).toHaveURL(({ pathname }) => pathname === path);
}

export async function refresh(page: Page) {
  await button(page, 'Refresh').click();
  await expect(page.locator('[aria-label="Refresh"][aria-busy="true"]')).toHaveCount(0);
}

export async function signOut(page: Page) {
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('alert')).toHaveText('Signed out');
}

/** Presses Tab until `target` has the focus. */
export async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  await expect(async () => {
    await target.page().keyboard.press('Tab');
    expect(await target.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 15_000 });
}

/** After this the page can be loaded with no network. */
export async function waitUntilInstalled(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 45_000 })
    .toBe('activated');
}

/** Injects axe once a page and returns only its violations, which is much faster than a full report. */
async function findAxeViolations(page: Page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    // The app takes a frame or two to redraw in the other scheme.
    await expect.poll(() => findAxeViolations(page), { timeout: 20_000 }).toEqual([]);
  }
}

/** At 200% text on a screen 320 wide, no text or control runs off the side, unless it scrolls that way. */
export async function expectFitsLargeText(page: Page) {
  const usualSize = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  const cutOff = () =>
    page.evaluate(() => {
      const scrollsSideways = (element: Element | null): boolean =>
        !!element &&
        (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
      return [...document.querySelectorAll('[dir], [tabindex="0"], input')]
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const onPage =
            element.checkVisibility({ visibilityProperty: true }) && !element.closest('.maplibregl-map');
          return onPage && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
        })
        .map((element) => element.ariaLabel ?? element.textContent);
    });
  await expect.poll(cutOff).toEqual([]);
  await page.evaluate(() => (document.documentElement.style.fontSize = ''));
  await page.setViewportSize(usualSize);
}
