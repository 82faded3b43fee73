import type { AuctionQuery } from '@kwian/core/contract/auctions/auctions';
import { COMMODITIES } from '@kwian/core/contract/common/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/controls/Chip';

export type AuctionFilter = Pick<
  AuctionQuery,
  'commodity' | 'followed' | 'mine'
>;

export const NO_FILTER: AuctionFilter = {};

const SWITCHES = ['mine', 'followed'] as const;

interface AuctionFiltersProps {
  filter: AuctionFilter;
  onChange: (filter: AuctionFilter) => void;
}

/** Every chip is a switch, and they combine; only the commodities exclude each other. */
export function AuctionFilters({
  filter,
  onChange,
}: AuctionFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {SWITCHES.map(name => (
        <Chip
          key={name}
          role="checkbox"
          label={t(`auctions.filter.${name}`)}
          selected={filter[name]}
          onPress={() =>
            onChange({ ...filter, [name]: filter[name] ? undefined : true })
          }
        />
      ))}
      {COMMODITIES.map(commodity => (
        <Chip
          key={commodity}
          role="checkbox"
          label={t(`common.commodity.${commodity}`)}
          selected={filter.commodity === commodity}
          onPress={() =>
            onChange({
              ...filter,
              commodity: filter.commodity === commodity ? undefined : commodity,
            })
          }
        />
      ))}
    </ChipRow>
  );
}
