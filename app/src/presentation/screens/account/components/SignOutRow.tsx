import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import { useObservable } from '../../../hooks/app/useObservable';
import { useServices } from '../../../hooks/app/useServices';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import { isUnsettled } from '../../../store/SentBids';
import { BidNews } from '../../auctions/bidding/BidNews';

/** Signing out deletes the record of unanswered bids, so the sheet shows them, and each outcome as it arrives. */
function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const hasUnansweredBid = useObservable(
    useSentBids().state,
  ).unacknowledgedBids.some(isUnsettled);
  const texts = hasUnansweredBid
    ? 'account.signOut.unansweredBid'
    : 'account.signOut';
  return (
    <ConfirmSheet
      title={t('account.signOut.question')}
      message={t(`${texts}.message`)}
      confirmLabel={t(`${texts}.action`)}
      destructive={hasUnansweredBid}
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    >
      <BidNews />
    </ConfirmSheet>
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
