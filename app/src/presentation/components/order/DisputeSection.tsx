import type { Dispute } from '@kwian/core/contract/orders/orders';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../display/AppText';
import { Callout } from '../display/Callout';
import { Card } from '../layout/Card';
import { Section } from '../layout/Section';
import { Stack } from '../layout/Stack';
import { PhotoGrid } from '../photo/PhotoGrid';

interface StatementProps {
  title: string;
  at: string;
  text: string | null;
  photoUrls: string[];
}

export function Statement({
  title,
  at,
  text,
  photoUrls,
}: StatementProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card variant="filled">
      <Stack gap="none">
        <AppText variant="strong" color="label">
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {format.time(at, 'dateTime')}
        </AppText>
      </Stack>
      <AppText selectable>{text ?? t('orders.dispute.erased')}</AppText>
      <PhotoGrid urls={photoUrls} />
    </Card>
  );
}

export function DisputeSection({
  dispute,
}: {
  dispute: Dispute;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('orders.dispute.title')}>
      {dispute.outcome !== 'open' && (
        <Callout
          icon={Scale}
          title={t(`orders.dispute.decided.${dispute.outcome}`)}
          message={dispute.note ?? t('orders.dispute.decision')}
        />
      )}
      <Statement
        title={t('orders.dispute.buyerSays')}
        at={dispute.createdAt}
        text={dispute.reason}
        photoUrls={dispute.photoUrls}
      />
      {dispute.answeredAt ? (
        <Statement
          title={t('orders.dispute.sellerSays')}
          at={dispute.answeredAt}
          text={dispute.answer}
          photoUrls={dispute.answerPhotoUrls}
        />
      ) : (
        <AppText color="muted">{t('orders.dispute.unanswered')}</AppText>
      )}
    </Section>
  );
}
