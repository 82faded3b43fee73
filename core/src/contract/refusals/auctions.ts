import { defineRefusals } from '../refusal';

export const auctionRefusals = defineRefusals({});
