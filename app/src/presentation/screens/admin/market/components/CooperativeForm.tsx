import {
  cooperativeInput,
  type Cooperative,
  type CooperativeInput,
} from '@kwian/core/contract/members/cooperatives';
import { formatPhone } from '@kwian/core/format/identity';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Coordinates } from '../../../../../domain/device';
import { DiscardGuard } from '../../../../components/form/DiscardGuard';
import { DraftNotice } from '../../../../components/form/DraftNotice';
import { EditMerger } from '../../../../components/form/EditMerger';
import { FormTextField } from '../../../../components/form/fields';
import { SubmitButton } from '../../../../components/form/SubmitButton';
import { useFormDraft } from '../../../../components/form/useFormDraft';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { ScreenBody, ScreenFooter } from '../../../../components/layout/Screen';
import { Section } from '../../../../components/layout/Section';
import { Row, Stack } from '../../../../components/layout/Stack';
import { LocationField } from '../../../../components/map/LocationField';
import { useOnline } from '../../../../hooks/connection/useOnline';

const pinInput = cooperativeInput.pick({ lat: true, lng: true });
const AXES = ['lat', 'lng'] as const;
const METRE_DECIMALS = 5;
/** As map apps copy a place: "16.05382, 103.65200". */
const PASTED_PAIR = /^\s*(-?\d+\.\d{4,})[,\s]+(-?\d+\.\d{4,})\s*$/;

const TEXT_FIELDS = [
  'name',
  'province',
  'contactName',
  'phone',
  'address',
] as const;

const toFormValues = (
  cooperative?: Cooperative,
): z.input<typeof cooperativeInput> => ({
  name: cooperative?.name ?? '',
  province: cooperative?.province ?? '',
  lat: cooperative?.lat ?? '',
  lng: cooperative?.lng ?? '',
  contactName: cooperative?.contactName ?? '',
  phone: cooperative?.phone ? formatPhone(cooperative.phone) : '',
  address: cooperative?.address ?? '',
});

interface CooperativeFormProps {
  cooperative?: Cooperative;
  onSave: (input: CooperativeInput) => Promise<void>;
}

export function CooperativeForm({
  cooperative,
  onSave,
}: CooperativeFormProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const saved = toFormValues(cooperative);
  const form = useSchemaForm(cooperativeInput, saved);
  const draftKey = `cooperative:${cooperative?.id ?? 'new'}`;
  const discardDraft = useFormDraft(draftKey, form);
  const { control, setValue } = form;
  const typed = useWatch({ control });
  const pin = pinInput.safeParse(typed).data ?? null;

  useEffect(() => {
    const [, lat, lng] = PASTED_PAIR.exec(String(typed.lat)) ?? [];
    if (!lat || !lng) return;
    setValue('lat', lat, { shouldValidate: true });
    setValue('lng', lng, { shouldValidate: true });
  }, [typed.lat, setValue]);

  function movePin(at: Coordinates | null): void {
    for (const axis of AXES) {
      form.setValue(axis, at?.[axis].toFixed(METRE_DECIMALS) ?? '', {
        shouldDirty: true,
        shouldValidate: at !== null,
      });
    }
  }

  return (
    <>
      <ScreenBody>
        <DraftNotice draftKey={draftKey} onDiscard={() => form.reset()} />
        <FormTextField
          control={control}
          name="name"
          label={t('adminMarket.cooperatives.name')}
        />
        <FormTextField
          control={control}
          name="province"
          label={t('adminMarket.cooperatives.province')}
        />
        <LocationField
          label={t('adminMarket.cooperatives.pin')}
          value={pin}
          onChange={movePin}
        />
        <Row gap="md" align="flex-start">
          {AXES.map(axis => (
            <Stack key={axis} fill>
              <FormTextField
                control={control}
                name={axis}
                label={t(`adminMarket.cooperatives.${axis}`)}
                inputMode="decimal"
              />
            </Stack>
          ))}
        </Row>
        <Section
          gap="field"
          title={t('adminMarket.cooperatives.contact')}
          hint={t('adminMarket.cooperatives.contactHint')}
        >
          <FormTextField
            optional
            control={control}
            name="contactName"
            label={t('adminMarket.cooperatives.contactName')}
          />
          <FormTextField
            optional
            control={control}
            name="phone"
            label={t('adminMarket.cooperatives.phone')}
            inputMode="tel"
          />
          <FormTextField
            optional
            multiline
            control={control}
            name="address"
            label={t('adminMarket.cooperatives.address')}
          />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton
          control={control}
          label={t('common.save')}
          disabled={!online}
          onPress={form.submit(async input => {
            await onSave(input);
            discardDraft();
          })}
        />
      </ScreenFooter>
      <DiscardGuard control={control} onDiscard={discardDraft} />
      <EditMerger
        form={form}
        draftKey={draftKey}
        saved={saved}
        fields={[
          ...TEXT_FIELDS.map(name => ({
            names: [name],
            label: t(`adminMarket.cooperatives.${name}`),
          })),
          { names: AXES, label: t('adminMarket.cooperatives.pin') },
        ]}
      />
    </>
  );
}
