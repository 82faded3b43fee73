import { defineRefusals } from '../refusal';

export const authRefusals = defineRefusals({});
