import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { ScreenBody, ScreenFooter } from '../../../components/layout/Screen';
import { useOnline } from '../../../hooks/connection/useOnline';
import { makeStyles } from '../../../theme/theme';
import type { ProfileFieldsProps } from '../formValues';
import { BusinessFields } from './BusinessFields';
import { ConsentFields } from './ConsentFields';
import { ContactFields } from './ContactFields';
import { DocumentFields } from './DocumentFields';
import { IdFields } from './IdFields';

const GROUPS = [
  {
    title: 'profile.form.business',
    Fields: BusinessFields,
    names: ['companyName', 'taxId', 'branchNumber'],
  },
  {
    title: 'profile.form.contact',
    Fields: ContactFields,
    names: ['contactName', 'phone', 'address', 'lat', 'lng'],
  },
  {
    title: 'profile.paper.id',
    Fields: IdFields,
    names: ['idDocUrl'],
  },
  {
    title: 'profile.form.documents',
    Fields: DocumentFields,
    names: ['documents'],
  },
  {
    title: 'profile.legal.terms',
    Fields: ConsentFields,
    names: ['acceptsTerms'],
  },
] as const;

interface ProfileFormProps extends ProfileFieldsProps {
  /** Shown above the first group. */
  intro: ReactNode;
  submitLabel: string;
  onSubmit: () => void;
}

/** The body and footer that setting up and editing a profile share. */
export function ProfileForm({
  control,
  intro,
  submitLabel,
  onSubmit,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { errors } = useFormState({ control });
  const faulty = GROUPS.find(({ names }) => names.some(name => errors[name]));

  return (
    <>
      <ScreenBody>
        {intro}
        {GROUPS.map(group => (
          <View
            key={group.title}

            style={styles.group}
          >
            <group.Fields control={control} />
          </View>
        ))}
      </ScreenBody>
      <ScreenFooter>
        {faulty && (
          <AppText variant="label" color="danger" align="center">
            {t('profile.form.faults', {
              group: t(faulty.title),
            })}
          </AppText>
        )}
        <SubmitButton
          control={control}
          label={submitLabel}
          disabled={!online}
          onPress={onSubmit}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  group: { paddingBottom: space.sm },
}));
