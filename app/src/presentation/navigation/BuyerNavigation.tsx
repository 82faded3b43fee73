import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createStaticNavigation,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../screens/account/AccountScreen';
import { adminAuctionScreens } from '../screens/admin/auctions';
import { adminBuyerScreens } from '../screens/admin/buyers';
import { adminDisputeScreens } from '../screens/admin/disputes';
import { AdminHomeScreen } from '../screens/admin/home/AdminHomeScreen';
import { adminMarketScreens } from '../screens/admin/market';
import { adminRequestScreens } from '../screens/admin/requests';
import { LoadingProfileScreen } from '../screens/auth/LoadingProfileScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { orderScreens } from '../screens/orders';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { profileScreens } from '../screens/profile';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { symbolScreens } from '../screens/symbols';
import { SymbolsScreen } from '../screens/symbols/SymbolsScreen';
import { AfterProfileSetup } from './AfterProfileSetup';
import { AuctionDetailRoute, AuctionsRoute } from './screensByRole';
import { sharedGroups, stackDefaults, tabDefaults } from './shared';
import { atStage, useIsAdmin, useIsBuyer } from './stage';

const Tabs = createBottomTabNavigator({
  ...tabDefaults,
  screens: {
    Admin: { if: useIsAdmin, screen: AdminHomeScreen },
    Auctions: AuctionsRoute,
    Symbols: SymbolsScreen,
    Orders: { if: useIsBuyer, screen: OrdersScreen },
    Notifications: NotificationsScreen,
    Account: AccountScreen,
  },
});

const Stack = createNativeStackNavigator({
  ...stackDefaults,
  layout: ({ state, children }) => (
    <AfterProfileSetup routeNames={state.routeNames}>
      {children}
    </AfterProfileSetup>
  ),
  groups: {
    Member: {
      if: atStage('member'),
      screens: {
        Tabs,
        AuctionDetail: AuctionDetailRoute,
        ...symbolScreens,
        ...orderScreens,
        ...profileScreens,
      },
    },
    Admin: {
      if: useIsAdmin,
      screens: {
        ...adminAuctionScreens,
        ...adminBuyerScreens,
        ...adminDisputeScreens,
        ...adminMarketScreens,
        ...adminRequestScreens,
      },
    },
    Arriving: {
      if: atStage('loadingProfile'),
      screens: { LoadingProfile: LoadingProfileScreen },
    },
    NewBuyer: {
      if: atStage('newBuyer'),
      screens: { ProfileSetup: ProfileSetupScreen, NewAccount: AccountScreen },
    },
    ...sharedGroups,
  },
});

export type BuyerParams = StaticParamList<typeof Stack>;

export const BuyerNavigation = createStaticNavigation(Stack);
