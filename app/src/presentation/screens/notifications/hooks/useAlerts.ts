import {
  notificationRoutes,
  type Notification,
} from '@kwian/core/contract/services/notifications';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { AlertSubject } from '../../../../domain/device';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useServices } from '../../../hooks/app/useServices';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import { useUser } from '../../../hooks/session/useUser';
import { currentLanguage } from '../../../i18n/i18n';
import { isKnownType } from '../../../notices/noticeKinds';
import type { SentBid } from '../../../store/SentBids';
import { alertFor, alertForBid } from '../alerts';
import { useOpenSubject } from './useOpenSubject';

/**
 * Raises notifications and the late outcomes of bids as the phone's own alerts, and answers
 * a tap on one. Failures pass in silence: the same news is in the app.
 */
export function useAlerts(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    api,
    realtime,
    device: { alerts },
  } = useServices();
  const { role } = useUser();
  const sentBids = useSentBids();
  const openSubject = useOpenSubject();
  const markRead = useApiMutation(notificationRoutes.markRead);

  function isWatching(auctionId: string): boolean {
    const params: { auctionId?: string } | undefined = navigation
      .getState()
      ?.routes.at(-1)?.params;
    return (
      AppState.currentState !== 'background' && params?.auctionId === auctionId
    );
  }

  async function markSubjectRead({ type, refId }: AlertSubject): Promise<void> {
    const { items } = await api.call(notificationRoutes.list, {});
    const tapped = items.find(
      item => item.type === type && item.refId === refId,
    );
    if (tapped && !tapped.read) markRead.mutate({ params: { id: tapped.id } });
  }

  const raise = useEffectEvent((notice: Notification) => {
    if (!isKnownType(notice.type) || isWatching(notice.refId)) return;
    alerts.show(alertFor(notice, role, currentLanguage())).catch(() => null);
  });
  const report = useEffectEvent((bid: SentBid) => {
    if (isWatching(bid.auctionId)) return;
    alerts.show(alertForBid(bid, currentLanguage())).catch(() => null);
  });
  const open = useEffectEvent((subject: AlertSubject) => {
    openSubject(subject);
    markSubjectRead(subject).catch(() => null);
  });

  const channelName = t('notifications.channel');
  useEffect(() => {
    if (role !== 'admin') alerts.enable(channelName).catch(() => null);
  }, [alerts, channelName, role]);
  useEffect(
    () => realtime.on('notification:new', notice => raise(notice)),
    [realtime],
  );
  useEffect(() => sentBids.onSettled(bid => report(bid)), [sentBids]);
  useEffect(() => alerts.onOpen(subject => open(subject)), [alerts]);
}
