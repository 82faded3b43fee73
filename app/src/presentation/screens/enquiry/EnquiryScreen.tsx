import {
  enquiryInputSchema,
  enquiryRoutes,
  type Enquiry,
} from '@kwian/core/contract/admin/enquiries';
import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Callout } from '../../components/display/Callout';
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

interface ThankYouProps {
  enquiry: Enquiry;
  onAddContact: () => void;
}

function ThankYou({ enquiry, onAddContact }: ThankYouProps): ReactElement {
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
        {enquiry.contact === null && (
          <Callout
            tone="warning"
            message={t('enquiry.noContact')}
            action={{ label: t('enquiry.addContact'), onPress: onAddContact }}
          />
        )}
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

  const [isAddingContact, setAddingContact] = useState(false);

  function reopenForm(): void {
    setAddingContact(true);
    send.reset();
  }

  if (send.data)
    return <ThankYou enquiry={send.data} onAddContact={reopenForm} />;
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
        autoFocus={isAddingContact}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DiscardGuard control={control} />
    </Screen>
  );
}
