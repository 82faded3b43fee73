import type { BuyerFile } from '@kwian/core/contract/admin/buyers';
import { formatPhone } from '@kwian/core/format/identity';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { DetailRow } from '../../../../components/display/DetailRow';
import { Section } from '../../../../components/layout/Section';
import { pinOf } from '../../../../components/map/coordinates';
import { LocationCard } from '../../../../components/map/LocationCard';
import { useServices } from '../../../../hooks/app/useServices';
import { useFormat } from '../../../../i18n/useFormat';
import { useDetailWords } from '../useDetailWords';

const FIELDS = ['branchNumber', 'businessKind', 'commodities'] as const;

export function OtherDetails({ buyer }: { buyer: BuyerFile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { device } = useServices();
  const typed = useDetailWords().ofProfile(buyer);
  return (
    <Section title={t('admin.review.details')} gap="sm">
      {FIELDS.map(field => (
        <DetailRow
          key={field}
          label={t(`profile.field.${field}`)}
          value={typed[field] ?? t('admin.review.none')}
        />
      ))}
      <DetailRow label={t('auth.email')} value={buyer.email} />
      <DetailRow
        label={t('admin.review.termsAccepted')}
        value={t('profile.legal.version', { version: buyer.termsVersion })}
        hint={format.time(buyer.termsAcceptedAt, 'dateTime')}
      />
      <LocationCard
        title={t('profile.field.address')}
        subtitle={buyer.address}
        at={pinOf(buyer)}
      >
        <Button
          small
          variant="secondary"
          icon={Phone}
          label={t('admin.review.call', { phone: formatPhone(buyer.phone) })}
          onPress={() => void device.system.dial(buyer.phone)}
        />
      </LocationCard>
    </Section>
  );
}
