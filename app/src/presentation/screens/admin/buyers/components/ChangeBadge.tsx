import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../../../components/buyer/BuyerStatusBadge';
import { Badge } from '../../../../components/display/Badge';

export function ChangeBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...STATUS_LOOKS.pending} label={t('admin.buyers.changePending')} />
  );
}
