import { defineRefusals } from '../refusal';

export const offerRefusals = defineRefusals({});
