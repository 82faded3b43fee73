import type { BuyerFile } from '@kwian/core/contract/admin/buyers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../../components/data/QueryView';
import { AppText } from '../../../../components/display/AppText';
import { DetailRow } from '../../../../components/display/DetailRow';
import { Card } from '../../../../components/layout/Card';
import { Section } from '../../../../components/layout/Section';
import { Bone } from '../../../../components/states/Skeleton';
import { useFormat } from '../../../../i18n/useFormat';
import { hasBeenApproved } from '../flags';
import { useTradingRecord } from '../useTradingRecord';

const COUNTS = [
  { name: 'orders', isConcern: false },
  { name: 'unfinishedOrders', isConcern: false },
  { name: 'voidedBids', isConcern: true },
  { name: 'disputesWon', isConcern: false },
  { name: 'disputesLost', isConcern: true },
  { name: 'openDisputes', isConcern: false },
  { name: 'standingBidCount', isConcern: false },
] as const;

/** Left out for a buyer who has never been approved, and so has never traded. */
export function TradingRecordSection({
  buyer,
}: {
  buyer: BuyerFile;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useTradingRecord(buyer.userId);
  if (!hasBeenApproved(buyer)) return null;
  return (
    <Section title={t('admin.trading.title')} gap="sm">
      <QueryView query={query} skeleton={<Bone height={280} />}>
        {record => (
          <Card variant="filled">
            {COUNTS.map(({ name, isConcern }) => (
              <DetailRow
                key={name}
                label={t(`admin.trading.${name}`)}
                value={format.number(record[name])}
                tone={isConcern && record[name] > 0 ? 'danger' : undefined}
              />
            ))}
            <DetailRow
              strong
              label={t('admin.trading.committed')}
              value={format.baht(record.committedTHB)}
            />
            <AppText variant="caption" color="muted">
              {t('admin.trading.committedHint')}
            </AppText>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
