import { button, openTab } from '../support/app';
import { expect, test } from '../support/browser-test';
import { chooseAccount, someone } from '../support/sign-in';

for (const path of ['/app/', '/console/', '/config']) {
  test(`the content security policy of ${path} blocks inline scripts and framing`, async ({ page }) => {
    const response = await page.goto(path);
    expect(response!.headers()['content-security-policy']).toContain("frame-ancestors 'none'");

    const title = await page.evaluate(() => {
      const script = document.createElement('script');
      script.textContent = 'document.title = "injected"';
      document.head.append(script);
      return document.title;
    });
    expect(title).not.toBe('injected');
  });
}

test('markup in a name from sign-on is shown as text', async ({ page }) => {
  const name = '<img src=x> <b>Zoë</b>';
  await page.goto('/app/');
  await button(page, /^Student/).click();
  await chooseAccount(page, someone({ name }));
  await openTab(page, 'More');
  await expect(page.getByText(name, { exact: true })).toBeVisible();
});
