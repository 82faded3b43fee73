import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions';
import { scheduleRoutes } from '@kwian/core/contract/schedules';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WizardLoader } from '../../../components/wizard/WizardLoader';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { EditedOffer } from './components/EditedOffer';
import { NewOffer } from './components/NewOffer';
import { RepeatedOffer } from './components/RepeatedOffer';
import { editOfAuction, editOfSchedule, repeatOf } from './offerDraft';

/** None makes a new offer or resumes the draft. `volumeT` marks a repeat as of the unsold tonnes. */
type Params =
  | undefined
  | { editAuctionId: string }
  | { editScheduleId: string }
  | { repeatAuctionId: string; volumeT?: number };

interface WithAuctionProps {
  id: string;
  title: string;
  children: (auction: AuctionDetail) => ReactElement;
}

function WithAuction({ id, ...loader }: WithAuctionProps): ReactElement {
  const query = useApiQuery(auctionRoutes.get, { params: { id } });
  return <WizardLoader {...loader} query={query} />;
}

function EditedSchedule({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(scheduleRoutes.get, { params: { id } });
  return (
    <WizardLoader title={t('offer.title.schedule')} query={query}>
      {schedule => <EditedOffer start={editOfSchedule(schedule)} />}
    </WizardLoader>
  );
}

export function OfferWizardScreen({
  route: { params },
}: StaticScreenProps<Params>): ReactElement {
  const { t } = useTranslation();
  if (!params) return <NewOffer />;
  if ('editScheduleId' in params)
    return <EditedSchedule id={params.editScheduleId} />;
  if ('editAuctionId' in params)
    return (
      <WithAuction id={params.editAuctionId} title={t('offer.title.auction')}>
        {auction => <EditedOffer start={editOfAuction(auction)} />}
      </WithAuction>
    );
  return (
    <WithAuction id={params.repeatAuctionId} title={t('offer.title.new')}>
      {auction => <RepeatedOffer repeat={repeatOf(auction, params.volumeT)} />}
    </WithAuction>
  );
}
