import type { Bid } from '@kwian/core/contract/auctions/bids';
import { formatBaht } from '@kwian/core/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { makeStyles } from '../../../theme/theme';

interface BidModeChipsProps {
  standing: Bid[];
  raised: Bid | undefined;
  /** Null chooses an additional bid. */
  onChoose: (bidId: string | null) => void;
}

/** Which standing bid to raise, or the explicit choice to commit to a further one. */
export function BidModeChips({
  standing,
  raised,
  onChoose,
}: BidModeChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().edgeToEdge}>
      <ChipRow>
        {standing.map(bid => (
          <Chip
            key={bid.id}
            label={t('bidding.raiseMine', { price: formatBaht(bid.priceTHB) })}
            selected={bid.id === raised?.id}
            onPress={() => onChoose(bid.id)}
          />
        ))}
        <Chip
          label={t('bidding.addAnother')}
          selected={!raised}
          onPress={() => onChoose(null)}
        />
      </ChipRow>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  edgeToEdge: { marginHorizontal: -space.gutter, marginVertical: -space.sm },
}));
