import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { AlertSubject } from '../../../../domain/alerts';
import { toAuctionSubject } from '../../../alerts/alertContent';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useRuntime } from '../../../hooks/app/useRuntime';
import { useServices } from '../../../hooks/app/useServices';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import { useFormat } from '../../../i18n/useFormat';
import { isKnownType } from '../../../notices/noticeKinds';
import type { SentBid } from '../../../store/SentBids';
import { wordSentBid } from '../../auctions/bidding/wordSentBid';
import { useOpenSubject } from './useOpenSubject';

/**
 * The part of the alerts that needs the screens: asks for permission, tells the runtime which
 * auction is visible, reports the late outcome of a bid, and opens the subject of a tap.
 */
export function useAlerts(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const {
    api,
    device: { alerts },
  } = useServices();
  const sentBids = useSentBids();
  const openSubject = useOpenSubject();
  const markRead = useApiMutation(notificationRoutes.markRead);

  const isAuctionVisible = useEffectEvent((auctionId: string): boolean => {
    const params: { auctionId?: string } | undefined = navigation
      .getState()
      ?.routes.at(-1)?.params;
    return (
      AppState.currentState !== 'background' && params?.auctionId === auctionId
    );
  });

  async function markSubjectRead({ type, refId }: AlertSubject): Promise<void> {
    if (!isKnownType(type)) return;
    const { items } = await api.call(notificationRoutes.list, {});
    const tapped = items.find(
      item => item.type === type && item.refId === refId,
    );
    if (tapped && !tapped.read) markRead.mutate({ params: { id: tapped.id } });
  }

  const reportBid = useEffectEvent((bid: SentBid) => {
    if (isAuctionVisible(bid.auctionId)) return;
    alerts
      .show({
        // An id of its own, so that it cannot replace the news of being outbid since.
        id: `bid:${bid.auctionId}`,
        subject: toAuctionSubject(bid.auctionId),
        ...wordSentBid(bid, format),
      })
      .catch(() => null);
  });
  const openAlert = useEffectEvent((subject: AlertSubject) => {
    openSubject(subject);
    markSubjectRead(subject).catch(() => null);
  });

  const channelName = t('notifications.channel');
  useEffect(() => {
    alerts.enable(channelName).catch(() => null);
  }, [alerts, channelName]);
  useEffect(
    () => runtime.setVisibilityCheck(id => isAuctionVisible(id)),
    [runtime],
  );
  useEffect(() => sentBids.onSettled(bid => reportBid(bid)), [sentBids]);
  useEffect(() => alerts.onOpen(subject => openAlert(subject)), [alerts]);
}
