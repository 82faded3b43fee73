import { defineRefusals } from '../refusal';

export const buyerRefusals = defineRefusals({});
