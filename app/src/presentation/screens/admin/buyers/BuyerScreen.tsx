import { buyerRoutes, type BuyerFile } from '@kwian/core/contract/admin/buyers';
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { BuyerStatusBadge } from '../../../components/buyer/BuyerStatusBadge';
import { commodityNames } from '../../../components/buyer/commodityNames';
import { StandingNotices } from '../../../components/buyer/StandingNotices';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/data/QueryView';
import { AppText } from '../../../components/display/AppText';
import { Callout } from '../../../components/display/Callout';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../../components/layout/Screen';
import { Row, Stack } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useFormat } from '../../../i18n/useFormat';
import { MainActions, MoreActions } from './components/BuyerActions';
import { ChangeBadge } from './components/ChangeBadge';
import { Changes } from './components/Changes';
import { DecisionDialog, type Decision } from './components/DecisionDialog';
import { Duplicates } from './components/Duplicates';
import { NextInQueue } from './components/NextInQueue';
import { OtherDetails } from './components/OtherDetails';
import { Papers } from './components/Papers';
import { TradingRecordSection } from './components/TradingRecordSection';
import { awaitsReview, getTradingName } from './flags';

function Heading({ buyer }: { buyer: BuyerFile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="xs">
      <AppText variant="section" role="heading">
        {getTradingName(buyer)}
      </AppText>
      <Row wrap role="status">
        <BuyerStatusBadge status={buyer.status} />
        {buyer.approvedDetails && <ChangeBadge />}
        <AppText variant="caption" color="muted">
          {buyer.status === 'verified'
            ? t('admin.review.approvedFor', {
                commodities: commodityNames(buyer.approvedCommodities, t),
              })
            : t('admin.buyers.submitted', {
                time: format.time(buyer.submittedAt, 'dateTime'),
              })}
        </AppText>
      </Row>
    </Stack>
  );
}

function Review({ buyer }: { buyer: BuyerFile }): ReactElement {
  const { t } = useTranslation();
  const body = useRef<ScrollView>(null);
  // The screen follows the buyer's edits live, but a decision must not: it names what was read.
  const [read, setRead] = useState(buyer);
  const [asking, setAsking] = useState<{ decision: Decision; on: BuyerFile }>();
  const ask = (decision: Decision): void => setAsking({ decision, on: buyer });

  const isDecidedSince = (earlier: BuyerFile): boolean =>
    awaitsReview(earlier) &&
    (!awaitsReview(buyer) ||
      (earlier.status !== 'suspended' && buyer.status === 'suspended'));
  // A sheet left open would overrule a colleague's decision unseen.
  if (asking && isDecidedSince(asking.on)) setAsking(undefined);

  function readAgain(): void {
    setRead(buyer);
    body.current?.scrollTo({ y: 0 });
  }

  function footer(): ReactElement {
    // Checked first, since rejecting a change also makes a revision.
    if (isDecidedSince(read)) return <NextInQueue decided={buyer} />;
    if (buyer.revision !== read.revision)
      return (
        <>
          <Callout tone="warning" message={t('admin.review.outdated')} />
          <Button label={t('admin.review.readAgain')} onPress={readAgain} />
        </>
      );
    return <MainActions buyer={buyer} onChoose={ask} />;
  }

  return (
    <>
      <ScreenBody ref={body}>
        <Stack>
          <Heading buyer={buyer} />
          <Duplicates buyer={buyer} />
          <StandingNotices profile={buyer} />
        </Stack>
        <Changes buyer={buyer} />
        <Papers buyer={buyer} />
        <TradingRecordSection buyer={buyer} />
        <OtherDetails buyer={buyer} />
        <MoreActions buyer={buyer} onChoose={ask} />
      </ScreenBody>
      <ScreenFooter>{footer()}</ScreenFooter>
      {asking && (
        <DecisionDialog
          decision={asking.decision}
          buyer={buyer}
          revision={read.revision}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

export function BuyerScreen({
  route: { params },
}: StaticScreenProps<{ userId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(buyerRoutes.get, { params });
  // A review starts from the saved copy only if no newer one can be had.
  const isOpening = query.isFetching && !query.isFetchedAfterMount;
  return (
    <Screen title={t('admin.review.title')} scroll={false}>
      <QueryView query={isOpening ? { ...query, data: undefined } : query}>
        {buyer => <Review key={buyer.userId} buyer={buyer} />}
      </QueryView>
    </Screen>
  );
}
