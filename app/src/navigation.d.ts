import type { BuyerParams } from './presentation/navigation/BuyerNavigation';
import type { CoopParams } from './presentation/navigation/CoopNavigation';

// Types `useNavigation()` everywhere. Both apps are in it because they share screens.
declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends Omit<BuyerParams, 'Tabs'>, Omit<CoopParams, 'Tabs'> {
      Tabs: BuyerParams['Tabs'] | CoopParams['Tabs'];
    }
  }
}
