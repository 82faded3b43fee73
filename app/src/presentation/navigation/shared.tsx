import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { accountScreens } from '../screens/account';
import { visitorScreens } from '../screens/auth';
import { WrongAppScreen } from '../screens/auth/WrongAppScreen';
import { TermsScreen } from '../screens/profile/TermsScreen';
import { MemberEffects } from './MemberEffects';
import { ScreenFrame } from './ScreenFrame';
import { atStage } from './stage';
import { TabBar } from './TabBar';

export const tabDefaults = {
  screenOptions: { headerShown: false },
  layout: ({ children }: { children: ReactNode }): ReactElement => (
    <MemberEffects>{children}</MemberEffects>
  ),
  tabBar: (props: BottomTabBarProps): ReactElement => <TabBar {...props} />,
};

export const stackDefaults = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }): ReactElement => (
    <ScreenFrame>{children}</ScreenFrame>
  ),
};

/** These go last, since a stack opens on the first screen that exists. */
export const sharedGroups = {
  Visitor: { if: atStage('visitor'), screens: visitorScreens },
  Misplaced: { if: atStage('wrongApp'), screens: { WrongApp: WrongAppScreen } },
  Settings: { if: atStage('newBuyer', 'member'), screens: accountScreens },
  Anyone: { screens: { Terms: TermsScreen } },
};
