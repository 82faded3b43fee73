import type { Bidder } from '@kwian/core/contract/admin/auctions';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { i18n } from '../../../../i18n/i18n';

export type NamedBuyer = Pick<Bidder, 'buyerId' | 'companyName'>;

export const formatBuyerName = ({ companyName }: NamedBuyer): string =>
  companyName ?? i18n.t('adminAuctions.bids.erasedBuyer');

interface BuyerRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'title' | 'onPress'
> {
  buyer: NamedBuyer;
}

/** A row that names a company and opens its file. An erased buyer has none. */
export function BuyerRow({ buyer, ...row }: BuyerRowProps): ReactElement {
  const navigation = useNavigation();
  const openFile = (): void =>
    navigation.dispatch(
      StackActions.push('AdminBuyer', { userId: buyer.buyerId }),
    );
  return (
    <ListRow
      {...row}
      title={formatBuyerName(buyer)}
      onPress={buyer.companyName === null ? undefined : openFile}
    />
  );
}
