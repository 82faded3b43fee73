import { defineRefusals } from '../refusal';

export const systemRefusals = defineRefusals({});
