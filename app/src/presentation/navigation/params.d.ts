import type { BuyerParams } from './BuyerNavigation';
import type { CoopParams } from './CoopNavigation';

// Types `useNavigation()` everywhere. Both apps are in it because they share screens.
declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends Omit<BuyerParams, 'Tabs'>, Omit<CoopParams, 'Tabs'> {
      Tabs: BuyerParams['Tabs'] | CoopParams['Tabs'];
    }
  }
}
