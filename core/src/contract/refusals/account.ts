import { defineRefusals } from '../refusal';

export const accountRefusals = defineRefusals({});
