import { defineRefusals } from '../refusal';

export const symbolRefusals = defineRefusals({});
