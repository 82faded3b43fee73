import { MINUTE_MS } from '@kwian/core/limits';
import type { Job } from '../jobs/job';
import { sweepErasedData } from './sweep';

export const accountJobs: Job[] = [
  { name: 'sweep erased data', everyMs: MINUTE_MS, run: sweepErasedData },
];
