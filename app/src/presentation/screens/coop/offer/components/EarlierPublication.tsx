import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { formatLotNumber } from '@kwian/core/format/lotName';
import { formatRunPattern } from '@kwian/core/format/runPattern';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { Callout } from '../../../../components/display/Callout';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useFormat } from '../../../../i18n/useFormat';

/** Shows what an unanswered attempt published, which `id` names: an auction or a schedule. */
export function EarlierPublication({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const input = { params: { id } };
  const auction = useApiQuery(auctionRoutes.get, input, {
    notFoundAsNull: true,
  }).data;
  const schedule = useApiQuery(scheduleRoutes.get, input, {
    enabled: auction === null,
  }).data;
  const published = auction ?? schedule;
  const openPublication = (): void =>
    navigation.dispatch(
      auction
        ? StackActions.push('Lot', { auctionId: id })
        : StackActions.push('Schedule', { scheduleId: id }),
    );
  return (
    <Callout
      tone="warning"
      title={t('offer.review.earlier')}
      message={t('offer.review.earlierHint')}
      action={
        published && {
          label: t(`offer.published.view.${auction ? 'auction' : 'schedule'}`),
          onPress: openPublication,
        }
      }
    >
      {published && (
        <AppText variant="label" tone="warning">
          {format.join(
            auction && formatLotNumber(auction.lotNumber, format.language),
            schedule && formatRunPattern(schedule, format.language),
            format.localized(published.symbol.name),
            format.tonnes(published.volumeT, published.symbol.weightBasis),
          )}
        </AppText>
      )}
    </Callout>
  );
}
