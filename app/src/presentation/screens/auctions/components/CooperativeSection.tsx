import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import Truck from 'lucide-react-native/icons/truck';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/display/Badge';
import { Section } from '../../../components/layout/Section';
import { LocationCard } from '../../../components/map/LocationCard';

interface CooperativeSectionProps {
  cooperative: AuctionDetail['cooperative'];
  record: AuctionDetail['deliveryRecord'];
}

export const CooperativeSection = memo(function CooperativeSection({
  cooperative,
  record: { onTime, total },
}: CooperativeSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('auctions.cooperative.title')}>
      <LocationCard
        at={cooperative}
        title={cooperative.name}
        subtitle={cooperative.province}
      >
        <Badge
          icon={Truck}
          tone={total === 0 ? 'neutral' : 'info'}
          label={
            total === 0
              ? t('auctions.cooperative.noRecord')
              : t('auctions.cooperative.record', { onTime, count: total })
          }
        />
      </LocationCard>
    </Section>
  );
});
