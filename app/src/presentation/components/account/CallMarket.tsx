import { systemRoutes } from '@kwian/core/contract/services/system';
import { formatPhone } from '@kwian/core/format/identity';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useServices } from '../../hooks/app/useServices';
import { ListRow } from '../controls/ListRow';

/** Shows nothing where the operator has set no number. */
export function CallMarket({
  flush,
}: {
  flush?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const phone = useApiQuery(systemRoutes.contact, {}).data?.phone;
  if (!phone) return null;
  return (
    <ListRow
      flush={flush}
      icon={Phone}
      title={t('account.callMarket')}
      subtitle={formatPhone(phone)}
      onPress={() => void device.system.dial(phone)}
    />
  );
}
