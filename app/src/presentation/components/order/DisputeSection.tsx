import type { Dispute } from '@kwian/core/contract/orders/dispute';
import { formatDecision } from '@kwian/core/format/orderStates';
import { getOtherSide } from '@kwian/core/rules/orders/orderStates';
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

function Statement({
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

interface DisputeProps {
  dispute: Dispute;
}

export function Complaint({ dispute }: DisputeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Statement
      title={t(`orders.dispute.complaintOf.${dispute.raisedBy}`)}
      at={dispute.createdAt}
      text={dispute.reason}
      photoUrls={dispute.photoUrls}
    />
  );
}

export function DisputeAnswer({ dispute }: DisputeProps): ReactElement {
  const { t } = useTranslation();
  const side = getOtherSide(dispute.raisedBy);
  return dispute.answeredAt ? (
    <Statement
      title={t(`orders.dispute.answerOf.${side}`)}
      at={dispute.answeredAt}
      text={dispute.answer}
      photoUrls={dispute.answerPhotoUrls}
    />
  ) : (
    <AppText color="muted">{t(`orders.dispute.unansweredBy.${side}`)}</AppText>
  );
}

export function DisputeSection({ dispute }: DisputeProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { outcome, remedy, note } = dispute;
  return (
    <Section title={t('orders.dispute.title')}>
      {outcome !== 'open' && (
        <Callout
          icon={Scale}
          title={formatDecision({ outcome, remedy }, language)}
          message={note ?? t('orders.dispute.decision')}
        />
      )}
      <Complaint dispute={dispute} />
      <DisputeAnswer dispute={dispute} />
    </Section>
  );
}
