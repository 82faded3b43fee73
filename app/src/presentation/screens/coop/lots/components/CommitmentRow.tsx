import type { Commitment } from '@kwian/core/contract/offers/offerTerms';
import { DELIVERY_DAYS } from '@kwian/core/limits';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/controls/ListRow';
import { useFormat } from '../../../../i18n/useFormat';

export function CommitmentRow({
  commitment,
}: {
  commitment: Commitment;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      flush
      icon={Handshake}
      tone="success"
      title={t('coop.commitment.title', { days: DELIVERY_DAYS })}
      subtitle={t('coop.commitment.by', {
        who: commitment.email ?? t('coop.commitment.formerStaff'),
        when: format.time(commitment.committedAt, 'dateTime'),
      })}
    />
  );
}
