import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import { useApiQuery } from '../../../hooks/api/useApiQuery';

export const useUnreadCount = (): number =>
  useApiQuery(notificationRoutes.unreadCount, {}).data?.count ?? 0;
