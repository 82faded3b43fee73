import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import { formatLotName, toLotFacts } from '@kwian/core/format/lotName';
import { getTimeLeftOnResume } from '@kwian/core/rules/auctions/auctionTime';
import { READY_REASONS } from '@kwian/core/rules/members/decisionReasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmButton } from '../../../../components/form/ConfirmButton';
import { ScreenFooter } from '../../../../components/layout/Screen';
import { Row } from '../../../../components/layout/Stack';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useFormat } from '../../../../i18n/useFormat';
import { ReasonButton } from './ReasonButton';

interface ControlProps {
  auction: AuctionDetail;
}

const useLotName = (auction: AuctionDetail): string =>
  formatLotName(toLotFacts(auction), useFormat().language);

function HoldButton({ auction }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const hold = useApiMutation(interventionRoutes.hold);
  return (
    <ReasonButton
      small
      style={styles.button}
      label={t('adminAuctions.hold.action')}
      question={t('adminAuctions.hold.title')}
      subject={useLotName(auction)}
      message={t('adminAuctions.hold.message')}
      suggestions={READY_REASONS.holdAuction}
      onSubmit={reason =>
        hold.mutateAsync({ params: { id: auction.id }, body: { reason } })
      }
    />
  );
}

function ResumeButton({
  auction,
  heldAt,
  isPrimary,
}: ControlProps & { heldAt: string; isPrimary: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const resume = useApiMutation(interventionRoutes.resume);
  const timeLeftMs = getTimeLeftOnResume(
    Date.parse(auction.endsAt),
    Date.parse(heldAt),
  );
  return (
    <ConfirmButton
      small
      variant={isPrimary ? 'primary' : 'secondary'}
      style={styles.button}
      label={t('adminAuctions.resume.action')}
      question={t('adminAuctions.resume.title')}
      message={t('adminAuctions.resume.message', {
        duration: format.duration(timeLeftMs),
      })}
      onConfirm={() => resume.mutateAsync({ params: { id: auction.id } })}
    />
  );
}

function RepairButton({ auction }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const repair = useApiMutation(interventionRoutes.repair);
  return (
    <ConfirmButton
      small
      variant="primary"
      label={t('adminAuctions.repair.action')}
      question={t('adminAuctions.repair.title')}
      message={t('adminAuctions.repair.message')}
      onConfirm={() => repair.mutateAsync({ params: { id: auction.id } })}
    />
  );
}

function CancelButton({ auction }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const cancel = useApiMutation(auctionRoutes.cancel);
  return (
    <ReasonButton
      small
      variant="danger"
      style={styles.button}
      label={t('adminAuctions.cancel.action')}
      question={t('adminAuctions.cancel.title')}
      subject={useLotName(auction)}
      message={t('adminAuctions.cancel.message')}
      suggestions={READY_REASONS.cancelAuction}
      onSubmit={reason =>
        cancel.mutateAsync({ params: { id: auction.id }, body: { reason } })
      }
    />
  );
}

/** What an admin can do to an announced or live lot. */
export function LotControls({
  auction,
  needsRepair,
}: ControlProps & { needsRepair: boolean }): ReactElement {
  const { status, heldAt } = auction;
  return (
    <ScreenFooter>
      {needsRepair && <RepairButton auction={auction} />}
      <Row wrap>
        <CancelButton auction={auction} />
        {heldAt && (
          <ResumeButton
            auction={auction}
            heldAt={heldAt}
            isPrimary={!needsRepair}
          />
        )}
        {status === 'live' && !heldAt && <HoldButton auction={auction} />}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
