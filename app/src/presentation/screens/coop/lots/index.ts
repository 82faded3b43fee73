import { LotScreen } from './LotScreen';

export const lotScreens = { Lot: LotScreen };
