import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ScreenBody, ScreenFooter } from '../../../components/common/Screen';
import { FormError } from '../../../components/form/FormError';
import { useIsUploadingPhoto } from '../../../components/photo/usePhotoPicker';
import { useOnline } from '../../../hooks/useOnline';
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
  { title: 'profile.paper.id', Fields: IdFields, names: ['idDocUrl'] },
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
  const isUploading = useIsUploadingPhoto();
  const { errors, submitCount, isSubmitting } = useFormState({ control });
  const faulty = GROUPS.filter(({ names }) => names.some(name => errors[name]));

  // A photo or a checkbox takes no focus, so its fault could stay out of sight.
  const body = useRef<ScrollView>(null);
  const tops = useRef(new Map<string, number>());
  const revealFirstFault = useEffectEvent(() => {
    if (faulty[0])
      body.current?.scrollTo({ y: tops.current.get(faulty[0].title) });
  });
  useEffect(() => revealFirstFault(), [submitCount]);

  return (
    <>
      <ScreenBody ref={body}>
        {intro}
        {GROUPS.map(({ title, Fields }) => (
          <View
            key={title}
            onLayout={({ nativeEvent }) =>
              tops.current.set(title, nativeEvent.layout.y)
            }
            style={styles.group}
          >
            <Fields control={control} />
          </View>
        ))}
      </ScreenBody>
      <ScreenFooter>
        <FormError control={control} />
        {faulty.length > 0 && (
          <AppText
            variant="label"
            color="danger"
            align="center"
            numberOfLines={2}
          >
            {t('profile.form.faults', {
              fields: faulty.map(({ title }) => t(title)).join(', '),
            })}
          </AppText>
        )}
        <Button
          label={submitLabel}
          loading={isSubmitting}
          disabled={!online || isUploading}
          onPress={onSubmit}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  group: { paddingBottom: space.sm },
}));
