import { ReviseSymbolScreen } from '../../symbols/ReviseSymbolScreen';
import { OfferWizardScreen } from './OfferWizardScreen';

export const offerScreens = {
  OfferWizard: OfferWizardScreen,
  ReviseSymbol: ReviseSymbolScreen,
};
