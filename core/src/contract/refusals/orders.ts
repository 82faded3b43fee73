import { defineRefusals } from '../refusal';

export const orderRefusals = defineRefusals({});
