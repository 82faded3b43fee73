import { BadLink } from '../drivers/badLink';
import { test as base } from './test';

/** Every phone of these stories reaches the market through `link`. */
export const test = base.extend<{ link: BadLink }>({
  // Playwright reads a fixture's dependencies from its first parameter.
  async link({ market: _market }, provide) {
    await provide(new BadLink());
  },

  async origin({ origin, link }, provide) {
    await provide(await link.open(origin));
    await link.close();
  },
});
