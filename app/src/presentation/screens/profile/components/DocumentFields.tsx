import { DOCUMENT_KINDS } from '@kwian/core/contract/members/profile';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/display/AppText';
import { FormTextField } from '../../../components/form/fields';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { Row, Stack } from '../../../components/layout/Stack';
import { DocumentPhotoField } from '../../../components/photo/DocumentPhotoField';
import type { ProfileFieldsProps } from '../formValues';

interface DocumentCardProps extends ProfileFieldsProps {
  index: number;
  label: string;
  onRemove: () => void;
}

function DocumentCard({
  control,
  index,
  label,
  onRemove,
}: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Stack fill>
          <AppText variant="title">{label}</AppText>
        </Stack>
        <IconButton
          icon={Trash}
          color="danger"
          label={t('profile.form.removeDocument', { label })}
          onPress={onRemove}
        />
      </Row>
      <DocumentPhotoField
        control={control}
        name={`documents.${index}.url`}
        label={label}
      />
      <FormTextField
        control={control}
        name={`documents.${index}.number`}
        label={t('profile.field.number')}
        autoCorrect={false}
        optional
      />
      <FormTextField
        control={control}
        name={`documents.${index}.expiresOn`}
        label={t('profile.field.expiresOn')}
        hint={t('profile.field.expiresOnHint')}
        keyboardType="numbers-and-punctuation"
        optional
      />
    </Card>
  );
}

export function DocumentFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'documents',
  });
  const missing = DOCUMENT_KINDS.filter(
    kind => !fields.some(added => added.kind === kind),
  );
  return (
    <Section
      title={t('profile.form.documents')}
      hint={t('profile.form.documentsHint')}
    >
      {fields.map(({ id, kind }, index) => (
        <DocumentCard
          key={id}
          control={control}
          index={index}
          label={t(`profile.paper.${kind}`)}
          onRemove={() => remove(index)}
        />
      ))}
      <ChipRow wrap>
        {missing.map(kind => (
          <Chip
            key={kind}
            role="button"
            icon={Plus}
            label={t(`profile.paper.${kind}`)}
            onPress={() =>
              append(
                { kind, url: '', number: '', expiresOn: '' },
                { shouldFocus: false },
              )
            }
          />
        ))}
      </ChipRow>
    </Section>
  );
}
