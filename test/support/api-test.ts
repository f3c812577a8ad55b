import { test as base } from 'vitest';
import { startCampus, type TestCampus } from './campus';

/** A test that is given a running campus of its own. */
export const test = base.extend<{ campus: TestCampus }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  async campus({}, use) {
    const campus = await startCampus();
    await use(campus);
    await campus.close();
  },
});
