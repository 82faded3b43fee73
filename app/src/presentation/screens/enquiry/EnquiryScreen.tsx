import {
  enquiryInputSchema,
  enquiryRoutes,
  type Enquiry,
} from '@kwian/core/contract/admin/enquiries';
import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { DetailBlock } from '../../components/display/DetailBlock';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormTextField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Outcome } from '../../components/states/Outcome';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useOnline } from '../../hooks/connection/useOnline';
import { useFormat } from '../../i18n/useFormat';

function ThankYou({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Screen>
      <Outcome
        icon={MailCheck}
        tone="success"
        title={t('enquiry.thanks')}
        message={t('enquiry.received')}
      >
        <Card variant="filled">
          <DetailBlock
            label={t('enquiry.organisation')}
            value={format.join(enquiry.organisation, enquiry.country)}
          />
          {enquiry.contact !== null && (
            <DetailBlock label={t('enquiry.contact')} value={enquiry.contact} />
          )}
        </Card>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </Outcome>
    </Screen>
  );
}

export function EnquiryScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const send = useApiMutation(enquiryRoutes.create);
  const { control, submit } = useSchemaForm(enquiryInputSchema, {
    name: '',
    organisation: '',
    country: '',
    commodities: '',
    message: '',
    contact: '',
  });

  if (send.data) return <ThankYou enquiry={send.data} />;
  return (
    <Screen
      title={t('enquiry.title')}
      footer={
        <SubmitButton
          control={control}
          label={t('enquiry.send')}
          disabled={!online}
          onPress={submit(body => send.mutateAsync({ body }))}
        />
      }
    >
      <AppText color="muted">{t('enquiry.intro')}</AppText>
      <FormTextField
        control={control}
        name="name"
        label={t('enquiry.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="organisation"
        label={t('enquiry.organisation')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="country"
        label={t('enquiry.country')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="commodities"
        label={t('enquiry.commodities')}
        placeholder={t('enquiry.commoditiesExample')}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('enquiry.message')}
        multiline
      />
      <FormTextField
        control={control}
        name="contact"
        label={t('enquiry.contact')}
        hint={t('enquiry.contactHint')}
        optional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DiscardGuard control={control} />
    </Screen>
  );
}
