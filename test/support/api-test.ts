import { onTestFinished, test as base } from 'vitest';
import { type CampusOptions, startCampus, type TestCampus } from './campus';

/** A campus with options of its own, which lasts until the test ends. */
export async function campusWith(options: CampusOptions) {
  const campus = await startCampus(options);
  onTestFinished(() => campus.close());
  return campus;
}

/** A test that is given a running campus of its own. */
export const test = base.extend<{ campus: TestCampus }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  async campus({}, use) {
    const campus = await startCampus();
    await use(campus);
    await campus.close();
  },
});
