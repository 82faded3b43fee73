import type { Commodity } from '@kwian/core/contract/common/fields';
import type { Refusal } from '@kwian/core/contract/common/refusal';
import { HOUR_MS } from '@kwian/core/limits';
import { biddingRefusal } from '@kwian/core/rules/members/verification';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/display/Callout';
import { useFormat } from '../../i18n/useFormat';
import { useServerNow } from '../connection/useServerNow';
import { useProfile } from './useProfile';

const NEXT_STEPS = {
  setUp: { label: 'bidding.blocked.setUpProfile', screen: 'ProfileSetup' },
  consent: { label: 'profile.newTerms.read', screen: 'NewTerms' },
  status: {
    label: 'bidding.blocked.viewStatus',
    screen: 'AwaitingVerification',
  },
} as const;

function getNextStep(
  { code }: Refusal,
  hasProfile: boolean,
): keyof typeof NEXT_STEPS {
  if (!hasProfile) return 'setUp';
  return code === 'terms_not_accepted' ? 'consent' : 'status';
}

/** Why the signed-in buyer may not bid on `commodity`, and where they can put that right. */
export function useBiddingRefusal(
  commodity: Commodity,
): { message: string; action: Action } | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  // A licence ends at midnight, so the hour is precise enough.
  const nowMs = useServerNow(HOUR_MS);
  const { data: profile } = useProfile();
  if (profile === undefined) return undefined;

  const refusal = biddingRefusal(profile, commodity, nowMs);
  if (!refusal) return undefined;
  const { label, screen } = NEXT_STEPS[getNextStep(refusal, profile !== null)];
  return {
    message: format.localized(refusal.reason),
    action: { label: t(label), onPress: () => navigation.navigate(screen) },
  };
}
