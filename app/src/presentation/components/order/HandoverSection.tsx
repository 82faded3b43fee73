import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { formatPhone } from '@kwian/core/format/identity';
import { getHandoverLocation } from '@kwian/core/rules/orders/handover';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/app/useServices';
import { useUser } from '../../hooks/session/useUser';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { LocationCard } from '../map/LocationCard';
import { buyerName } from './buyerName';

interface ContactCardProps {
  label: string;
  name: string;
  contact: { contactName: string | null; phone: string | null } | null;
}

function ContactCard({ label, name, contact }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const phone = contact?.phone;
  const person = [contact?.contactName, phone && formatPhone(phone)]
    .filter(Boolean)
    .join('\n');
  return (
    <Card>
      <Row gap="md">
        <Stack gap="none" fill>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="strong">{name}</AppText>
          {person ? (
            <AppText variant="caption" selectable>
              {person}
            </AppText>
          ) : null}
        </Stack>
        {phone ? (
          <Button
            small
            variant="secondary"
            icon={Phone}
            label={t('orders.handover.call')}
            aria-label={t('orders.handover.callNamed', { name })}
            onPress={() => void device.system.dial(phone)}
          />
        ) : null}
      </Row>
    </Card>
  );
}

/** Where the goods change hands, who pays the freight, and whom to call. */
export function HandoverSection({
  order,
}: {
  order: OrderDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const format = useFormat();
  const { hauler, distanceKm } = order.haulage;
  const terms =
    `symbols.deliveryTerms.${hauler === 'buyer' ? 'collected' : 'delivered'}` as const;
  const distance =
    distanceKm === null
      ? null
      : t('orders.handover.distance', { km: format.number(distanceKm) });
  const { address, pin } = getHandoverLocation(order);
  return (
    <Section
      title={t('orders.handover.title')}
      hint={format.join(t(`${terms}.meaning`), distance)}
    >
      <LocationCard title={t(`${terms}.name`)} subtitle={address} at={pin} />
      {role !== 'seller' && (
        <ContactCard
          label={t('orders.handover.cooperative')}
          name={order.cooperative.name}
          contact={order.cooperative}
        />
      )}
      {role !== 'buyer' && (
        <ContactCard
          label={t('orders.handover.buyer')}
          name={buyerName(order, t)}
          contact={order.buyer}
        />
      )}
    </Section>
  );
}
