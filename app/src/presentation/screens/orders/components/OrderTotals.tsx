import { orderRoutes } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../components/auction/Figure';
import { Row, Stack } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useFormat } from '../../../i18n/useFormat';
import { makeStyles } from '../../../theme/theme';

const PERIODS = ['week', 'month'] as const;

export function OrderTotals(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const totals = useApiQuery(orderRoutes.totals, {}).data;
  if (!totals) return null;
  return (
    <Row align="flex-start" style={styles.totals}>
      {PERIODS.map(period => {
        const { valueTHB, asWeighedT, dryT } = totals[period];
        return (
          <Stack key={period} fill>
            <Figure
              label={t(`orders.totals.${period}`)}
              value={format.baht(valueTHB)}
              hint={format.join(
                asWeighedT > 0 || dryT === 0 ? format.tonnes(asWeighedT) : null,
                dryT > 0 ? format.tonnes(dryT, 'dry') : null,
              )}
            />
          </Stack>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  totals: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
