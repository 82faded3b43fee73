import { systemRoutes } from '@kwian/core/contract/services/system';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useServices } from '../../hooks/app/useServices';
import type { Action } from '../display/Callout';

/** Undefined where the operator has set no number. */
export function useCallMarket(): (Action & { phone: string }) | undefined {
  const { t } = useTranslation();
  const { device } = useServices();
  const phone = useApiQuery(systemRoutes.contact, {}).data?.phone;
  if (!phone) return undefined;
  return {
    phone,
    label: t('account.callMarket'),
    onPress: () => void device.system.dial(phone),
  };
}
