import { setImmediate } from 'node:timers/promises';
import type { Job } from '../../platform/jobs/job';
import { getSearchIndex } from './searchIndex';

const DOCUMENTS_PER_SLICE = 10;

export const searchJobs: Job[] = [
  {
    // Builds the index at startup, so that a search only has the latest writes to apply.
    name: 'update search index',
    everyMs: 10_000,
    async run({ store }) {
      const index = getSearchIndex(store);
      while (index.applyChanges(DOCUMENTS_PER_SLICE) === DOCUMENTS_PER_SLICE)
        await setImmediate();
    },
  },
];
