import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatLotNumber } from '@kwian/core/format/lotName';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHours } from '../../../../components/auction/useHours';
import { ListRow } from '../../../../components/controls/ListRow';
import { AppText } from '../../../../components/display/AppText';
import { Badge } from '../../../../components/display/Badge';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';

interface RunRowProps {
  run: Auction;
  /** For a list that mixes the runs of several symbols. */
  goods?: string;
}

export function RunRow({ run, goods }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useLotFormat(run.symbol);
  const hours = useHours(run);
  const isCancelled = run.status === 'cancelled';
  return (
    <ListRow
      flush
      icon={isCancelled ? CalendarX : CalendarClock}
      tone={isCancelled ? 'neutral' : undefined}
      title={hours}
      subtitle={goods}
      onPress={() => navigation.navigate('Lot', { auctionId: run.id })}
    >
      <AppText variant="caption" color="muted">
        {format.join(
          formatLotNumber(run.lotNumber, format.language),
          t('coop.lotFrom', {
            tonnes: lot.tonnes(run.volumeT),
            price: lot.price(run.minPriceTHB),
          }),
        )}
      </AppText>
      {run.status !== 'scheduled' && (
        <Badge
          tone={run.status === 'live' ? 'info' : 'neutral'}
          label={t(
            run.cancelCause === 'skipped'
              ? 'coop.skip.done'
              : `auctions.phase.${run.status}`,
          )}
        />
      )}
    </ListRow>
  );
}
