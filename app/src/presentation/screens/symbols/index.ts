import { ReviseSymbolScreen } from './ReviseSymbolScreen';
import { SymbolDetailScreen } from './SymbolDetailScreen';

export const symbolScreens = {
  SymbolDetail: SymbolDetailScreen,
  // A swipe would leave the whole form instead of going a step back.
  ReviseSymbol: {
    screen: ReviseSymbolScreen,
    options: { gestureEnabled: false },
  },
};
