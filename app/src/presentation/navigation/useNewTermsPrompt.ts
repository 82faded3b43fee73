import { needsConsent } from '@kwian/core/rules/members/verification';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useProfile } from '../hooks/session/useProfile';

/** Shows changed terms when the app opens, so that a buyer does not first meet them at a close. */
export function useNewTermsPrompt(routeNames: readonly string[]): void {
  const navigation = useNavigation();
  const { data: profile } = useProfile();
  const isDue = profile ? needsConsent(profile) : false;
  const canOpen = routeNames.includes('NewTerms');
  useEffect(() => {
    if (isDue && canOpen) navigation.navigate('NewTerms');
  }, [navigation, isDue, canOpen]);
}
