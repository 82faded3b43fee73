import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createStaticNavigation,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../screens/account/AccountScreen';
import { deliveryScreens } from '../screens/coop/deliveries';
import { CoopHomeScreen } from '../screens/coop/home/CoopHomeScreen';
import { lotScreens } from '../screens/coop/lots';
import { LotsScreen } from '../screens/coop/lots/LotsScreen';
import { offerScreens } from '../screens/coop/offer';
import { scheduleScreens } from '../screens/coop/schedules';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { orderScreens } from '../screens/orders';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { sharedGroups, stackDefaults, tabDefaults } from './shared';
import { atStage } from './stage';

const Tabs = createBottomTabNavigator({
  ...tabDefaults,
  screens: {
    Home: CoopHomeScreen,
    Lots: LotsScreen,
    Orders: OrdersScreen,
    Notifications: NotificationsScreen,
    Account: AccountScreen,
  },
});

const Stack = createNativeStackNavigator({
  ...stackDefaults,
  groups: {
    Member: {
      if: atStage('member'),
      screens: {
        Tabs,
        ...lotScreens,
        ...scheduleScreens,
        ...orderScreens,
        ...deliveryScreens,
      },
    },
    Offer: {
      if: atStage('member'),
      // Pushed, not presented: iOS cannot present a modal while a sheet is closing.
      screenOptions: { animation: 'slide_from_bottom', gestureEnabled: false },
      screens: offerScreens,
    },
    ...sharedGroups,
  },
});

export type CoopParams = StaticParamList<typeof Stack>;

export const CoopNavigation = createStaticNavigation(Stack);
