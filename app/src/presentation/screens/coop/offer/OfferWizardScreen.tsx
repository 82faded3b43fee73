import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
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
import {
  createAuctionEditDraft,
  createReofferDraft,
  createRepeatDraft,
  createScheduleEditDraft,
} from './offerDraft';

/** None makes a new offer or resumes the draft. A repeat without `unsoldT` is a fresh lot. */
type Params =
  | undefined
  | { editAuctionId: string }
  | { editScheduleId: string }
  | { repeatAuctionId: string; unsoldT?: number };

function EditedAuction({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(offerRoutes.get, { params: { id } });
  return (
    <WizardLoader title={t('offer.title.auction')} query={query}>
      {first => {
        const record = query.data ?? first;
        return (
          <EditedOffer
            id={id}
            published={createAuctionEditDraft(record)}
            revision={record.revision}
            refusal={editRefusal(record.auction.status)}
          />
        );
      }}
    </WizardLoader>
  );
}

function EditedSchedule({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(scheduleRoutes.get, { params: { id } });
  return (
    <WizardLoader title={t('offer.title.schedule')} query={query}>
      {first => {
        const schedule = query.data ?? first;
        return (
          <EditedOffer
            id={id}
            published={createScheduleEditDraft(schedule)}
            revision={schedule.revision}
            refusal={
              schedule.state === 'ended'
                ? offerRefusals.schedule_ended()
                : undefined
            }
          />
        );
      }}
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
      {auction => (
        <RepeatedOffer
          repeat={
            unsoldT
              ? createReofferDraft(auction, unsoldT)
              : createRepeatDraft(auction)
          }
        />
      )}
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
