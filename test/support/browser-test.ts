import { test as base, type BrowserContext, expect } from '@playwright/test';
import { type CampusOptions, startCampus, type TestCampus } from './campus';

interface Fixtures {
  campusOptions: CampusOptions;
  campus: TestCampus;
}

/** Moves the server's clock and the browser's together. */
export async function setTime(campus: TestCampus, context: BrowserContext, time: string) {
  campus.clock.set(time);
  await context.clock.setSystemTime(time);
}

/** A browser test with a campus of its own. The page's clock starts at the server's, and a page error fails it. */
export const test = base.extend<Fixtures>({
  campusOptions: [{}, { option: true }],
  async campus({ campusOptions }, use) {
    const campus = await startCampus({ ...campusOptions, pages: true });
    await use(campus);
    await campus.close();
  },
  baseURL: ({ campus }, use) => use(campus.url),
  async context({ context, campus }, use) {
    const errors: Error[] = [];
    context.on('weberror', (webError) => errors.push(webError.error()));
    await context.clock.install({ time: campus.clock.now() });
    await use(context);
    expect(errors).toEqual([]);
  },
});

export { expect };
