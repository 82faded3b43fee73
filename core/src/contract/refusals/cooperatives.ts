import { defineRefusals } from '../refusal';

export const cooperativeRefusals = defineRefusals({});
