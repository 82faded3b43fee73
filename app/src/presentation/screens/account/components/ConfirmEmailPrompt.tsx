import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Callout } from '../../../components/display/Callout';
import { useDraft } from '../../../hooks/session/useDraft';
import { useEmailSettings } from '../hooks/useEmailSettings';

/** Shows until the address is confirmed or the prompt is dismissed. */
export function ConfirmEmailPrompt({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settings } = useEmailSettings();
  const { draft: isDismissed, saveDraft: setDismissed } = useDraft<boolean>(
    'emailPromptDismissed',
  );
  if (isDismissed || !settings?.marketSendsMail || settings.isConfirmed)
    return null;
  return (
    <View style={style}>
      <Callout
        icon={Mail}
        message={t('account.email.prompt')}
        action={{
          label: t('account.email.confirmTitle'),
          onPress: () => navigation.navigate('Email'),
        }}
        onDismiss={() => setDismissed(true)}
      />
    </View>
  );
}
