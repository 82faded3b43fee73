import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { shallow } from 'zustand/shallow';

type FieldList = readonly (keyof AuctionDetail)[];

/** Typing a prop with this keeps a component from reading a field that it does not compare. */
export type AuctionFields<Fields extends FieldList> = Pick<
  AuctionDetail,
  Fields[number]
>;

interface Props {
  auction: Partial<AuctionDetail>;
}

/** For `memo`: every bid makes a new `auction`, but few of its fields change. */
export const compareAuctionFields =
  (fields: FieldList) =>
  (
    { auction: before, ...previousProps }: Props,
    { auction: after, ...nextProps }: Props,
  ): boolean =>
    shallow(previousProps, nextProps) &&
    fields.every(field => before[field] === after[field]);
