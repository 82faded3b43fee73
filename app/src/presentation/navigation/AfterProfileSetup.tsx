import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useNewTermsPrompt } from './useNewTermsPrompt';

interface AfterProfileSetupProps {
  /** The screens that the stack has now. */
  routeNames: readonly string[];
  children: ReactNode;
}

/** Opens what a buyer with a profile must see first: the holding screen, or changed terms. */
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
  useNewTermsPrompt(routeNames);
  return <>{children}</>;
}
