import { HOUR_MS } from '@kwian/core/limits';
import {
  getLicenceState,
  isRenewalPending,
  listLicencesInForce,
  type LicenceHolder,
} from '@kwian/core/rules/members/licences';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/connection/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { Callout } from '../display/Callout';

interface LicenceNoticesProps {
  holder: LicenceHolder;
  /** Offered for a licence whose renewal has not been submitted. */
  onRenew?: () => void;
}

/** The licences that have ended or soon will. */
export function LicenceNotices({
  holder,
  onRenew,
}: LicenceNoticesProps): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useServerNow(HOUR_MS);
  const renew = onRenew && {
    label: t('profile.licence.renew'),
    onPress: onRenew,
  };
  return listLicencesInForce(holder).flatMap(licence => {
    const state = getLicenceState(licence, nowMs);
    if (state === 'valid') return [];
    const isPending = isRenewalPending(holder, licence);
    return (
      <Callout
        key={licence.commodity}
        tone={state === 'expired' ? 'danger' : 'warning'}
        title={t(`profile.licence.${state}`, {
          commodity: t(`common.commodity.${licence.commodity}`),
          date: format.time(licence.expiresOn, 'date'),
        })}
        message={t(
          isPending
            ? 'profile.licence.pending'
            : `profile.licence.${state}Effect`,
        )}
        action={isPending ? undefined : renew}
      />
    );
  });
}
