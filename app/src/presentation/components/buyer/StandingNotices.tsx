import type { Profile } from '@kwian/core/contract/members/profile';
import { bangkokDayStartMs } from '@kwian/core/format/time';
import { MINUTE_MS } from '@kwian/core/limits';
import { decisionReasonIn } from '@kwian/core/rules/members/decisionReasons';
import { licenceState } from '@kwian/core/rules/members/licences';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/connection/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { Callout } from '../display/Callout';

const REASONS = ['suspendReason', 'rejectReason'] as const;

/** What is wrong with a profile: why it was suspended or rejected, and licences running out. */
export function StandingNotices({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useServerNow(MINUTE_MS);
  return (
    <>
      {REASONS.map(name => {
        const reason = profile[name];
        return reason === null ? null : (
          <Callout
            key={name}
            tone="danger"
            title={t(`profile.standing.${name}`)}
            message={decisionReasonIn(reason, format.language)}
          />
        );
      })}
      {profile.documents.map(paper => {
        const state = licenceState(paper, nowMs);
        return state && paper.expiresOn ? (
          <Callout
            key={paper.kind}
            tone="warning"
            message={t(`profile.licence.${state}`, {
              label: t(`profile.paper.${paper.kind}`),
              date: format.time(bangkokDayStartMs(paper.expiresOn), 'date'),
            })}
          />
        ) : null;
      })}
    </>
  );
}
