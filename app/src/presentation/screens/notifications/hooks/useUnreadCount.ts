import { notificationRoutes } from '@kwian/core/contract/notifications';
import { useApiQuery } from '../../../hooks/useApiQuery';

export const useUnreadCount = (): number =>
  useApiQuery(notificationRoutes.unreadCount, {}).data?.count ?? 0;
