import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { editRefusal } from '@kwian/core/rules/offers/offers';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WizardLoader } from '../../../components/wizard/WizardLoader';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { EditedOffer } from './components/EditedOffer';
import { NewOffer } from './components/NewOffer';
import { RepeatedOffer } from './components/RepeatedOffer';
import { editOfAuction, editOfSchedule, repeatOf } from './offerDraft';

/** None makes a new offer or resumes the draft. A repeat without `unsoldT` is a fresh lot. */
type Params =
  | undefined
  | { editAuctionId: string }
  | { editScheduleId: string }
  | { repeatAuctionId: string; unsoldT?: number };

function EditedAuction({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(auctionRoutes.get, { params: { id } });
  const refusal = query.data && editRefusal(query.data.status);
  return (
    <WizardLoader title={t('offer.title.auction')} query={query}>
      {auction => (
        <EditedOffer start={editOfAuction(auction)} refusal={refusal} />
      )}
    </WizardLoader>
  );
}

function EditedSchedule({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(scheduleRoutes.get, { params: { id } });
  const refusal =
    query.data?.state === 'ended' ? offerRefusals.schedule_ended() : undefined;
  return (
    <WizardLoader title={t('offer.title.schedule')} query={query}>
      {schedule => (
        <EditedOffer start={editOfSchedule(schedule)} refusal={refusal} />
      )}
    </WizardLoader>
  );
}

function RepeatedAuction({
  id,
  unsoldT,
}: {
  id: string;
  unsoldT?: number;
}): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(auctionRoutes.get, { params: { id } });
  return (
    <WizardLoader title={t('offer.title.new')} query={query}>
      {auction => <RepeatedOffer repeat={repeatOf(auction, unsoldT)} />}
    </WizardLoader>
  );
}

export function OfferWizardScreen({
  route: { params },
}: StaticScreenProps<Params>): ReactElement {
  if (!params) return <NewOffer />;
  if ('editScheduleId' in params)
    return <EditedSchedule id={params.editScheduleId} />;
  if ('editAuctionId' in params)
    return <EditedAuction id={params.editAuctionId} />;
  return (
    <RepeatedAuction id={params.repeatAuctionId} unsoldT={params.unsoldT} />
  );
}
