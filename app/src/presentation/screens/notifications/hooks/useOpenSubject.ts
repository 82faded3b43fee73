import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { AlertSubject } from '../../../../domain/alerts';
import { AUCTION_SUBJECT_TYPE } from '../../../alerts/alertContent';
import { useEdition } from '../../../hooks/session/useEdition';
import { isKnownType, NOTICE_KINDS } from '../../../notices/noticeKinds';

type Screens = ReactNavigation.RootParamList;

/** Opens what a notification or an alert is about, on the screen that this app has for it. */
export function useOpenSubject(): (subject: AlertSubject) => void {
  const navigation = useNavigation();
  const edition = useEdition();
  return useCallback(
    ({ type, refId }) => {
      // Pushed, since navigating would hand another subject to a screen with a sheet open.
      const push = <Name extends keyof Screens>(
        name: Name,
        params: Screens[Name],
      ): void => navigation.dispatch(StackActions.push(name, params));
      switch (isKnownType(type) ? NOTICE_KINDS[type].about : type) {
        case AUCTION_SUBJECT_TYPE:
          // A bidder hops between lots on one screen, so that Back still leads to the list.
          return edition === 'coop'
            ? push('Lot', { auctionId: refId })
            : navigation.navigate('AuctionDetail', {
                auctionId: refId,
                ...(type === 'maximum_passed' && { opensAutoBid: true }),
              });
        case 'cooperative':
          return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
        case 'order':
          return push('OrderDetail', { orderId: refId });
        case 'profile':
          return push('AwaitingVerification', undefined);
        case 'schedule':
          return push('Schedule', { scheduleId: refId });
      }
    },
    [navigation, edition],
  );
}
