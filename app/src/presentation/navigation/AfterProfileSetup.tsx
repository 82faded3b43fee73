import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

interface AfterProfileSetupProps {
  /** The screens that the stack has now. */
  routeNames: readonly string[];
  children: ReactNode;
}

/** Lands a buyer who has just sent their profile on the holding screen, with the market behind it. */
export function AfterProfileSetup({
  routeNames,
  children,
}: AfterProfileSetupProps): ReactElement {
  const navigation = useNavigation();
  const isSettingUp = routeNames.includes('ProfileSetup');
  const wasSettingUp = useRef(isSettingUp);
  useEffect(() => {
    if (wasSettingUp.current && !isSettingUp) {
      navigation.navigate('AwaitingVerification');
    }
    wasSettingUp.current = isSettingUp;
  }, [navigation, isSettingUp]);
  return <>{children}</>;
}
