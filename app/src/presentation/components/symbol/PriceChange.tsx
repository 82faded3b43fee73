import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Badge } from '../display/Badge';

/** How the last clearing price moved. Null means that there was none before it. */
export function PriceChange({
  changeTHB,
}: {
  changeTHB: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (changeTHB === null) return <Badge label={t('symbols.prices.first')} />;
  if (changeTHB === 0) return <Badge label={t('symbols.prices.unchanged')} />;
  return changeTHB > 0 ? (
    <Badge
      tone="success"
      icon={TrendingUp}
      label={`+${format.baht(changeTHB)}`}
    />
  ) : (
    <Badge tone="danger" icon={TrendingDown} label={format.baht(changeTHB)} />
  );
}
