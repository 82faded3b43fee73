import { AdminCooperativeScreen } from './AdminCooperativeScreen';
import { AdminCooperativesScreen } from './AdminCooperativesScreen';
import { AdminEditCooperativeScreen } from './AdminEditCooperativeScreen';
import { AdminHolidaysScreen } from './AdminHolidaysScreen';
import { AdminRegisterCooperativeScreen } from './AdminRegisterCooperativeScreen';
import { AdminSymbolsScreen } from './AdminSymbolsScreen';

export const adminMarketScreens = {
  AdminCooperative: AdminCooperativeScreen,
  AdminCooperatives: AdminCooperativesScreen,
  AdminEditCooperative: AdminEditCooperativeScreen,
  AdminHolidays: AdminHolidaysScreen,
  AdminRegisterCooperative: AdminRegisterCooperativeScreen,
  AdminSymbols: AdminSymbolsScreen,
};
