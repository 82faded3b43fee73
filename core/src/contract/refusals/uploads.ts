import { defineRefusals } from '../refusal';

export const uploadRefusals = defineRefusals({});
