import {
  ADMIN_ORDER_FILTERS,
  adminOrderRoutes,
} from '@kwian/core/contract/orders/adminOrders';
import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { CountTile } from './CountTile';

const ICONS = { late: ClockAlert, unconfirmed: Truck };

export function OrderTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useApiQuery(adminOrderRoutes.count, {}).data;
  return (
    <>
      {ADMIN_ORDER_FILTERS.map(filter => (
        <CountTile
          key={filter}
          label={t(`orders.admin.${filter}`)}
          icon={ICONS[filter]}
          count={counts?.[filter]}
          onPress={() => navigation.navigate('AdminOrders', { filter })}
        />
      ))}
    </>
  );
}
