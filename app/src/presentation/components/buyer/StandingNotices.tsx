import type { Profile } from '@kwian/core/contract/members/profile';
import { decisionReasonIn } from '@kwian/core/rules/members/decisionReasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Callout } from '../display/Callout';
import { LicenceNotices } from './LicenceNotices';

const REASONS = [
  'suspendReason',
  'rejectReason',
  'changeRejectReason',
] as const;

interface StandingNoticesProps {
  profile: Profile;
  onRenew?: () => void;
}

/** What is wrong with a profile: why it was suspended or rejected, and licences running out. */
export function StandingNotices({
  profile,
  onRenew,
}: StandingNoticesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {REASONS.map(name => {
        const reason = profile[name];
        return reason ? (
          <Callout
            key={name}
            tone="danger"
            title={t(`profile.standing.${name}`)}
            message={decisionReasonIn(reason, format.language)}
          />
        ) : null;
      })}
      <LicenceNotices holder={profile} onRenew={onRenew} />
    </>
  );
}
