import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/fields';
import { Section } from '../../../components/layout/Section';
import { pinOf } from '../../../components/map/coordinates';
import { LocationField } from '../../../components/map/LocationField';
import type { ProfileFieldsProps } from '../formValues';

export function ContactFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  return (
    <Section title={t('profile.form.contact')} gap="field">
      <FormTextField
        control={control}
        name="contactName"
        label={t('profile.field.contactName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.field.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('profile.field.address')}
        autoComplete="street-address"
        multiline
      />
      <LocationField
        label={t('profile.field.pin')}
        optional
        value={pinOf({ lat: lat.field.value, lng: lng.field.value })}
        error={(lat.fieldState.error ?? lng.fieldState.error)?.message}
        onChange={at => {
          lng.field.onChange(at?.lng ?? null);
          // Last, because half a pin is a fault of this field, and is checked as it changes.
          lat.field.onChange(at?.lat ?? null);
        }}
      />
    </Section>
  );
}
