import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { useFormat } from '../../../../i18n/useFormat';
import { useSavedOffer } from '../../offer/hooks/useSavedOffer';
import { useSuspension } from '../hooks/useSuspension';
import { SuspensionNotice } from './SuspensionNotice';

/** Opens the wizard, and says so when that will resume a saved draft. */
export function NewOfferButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormat();
  const draft = useSavedOffer();
  const suspension = useSuspension();
  if (suspension) return <SuspensionNotice reason={suspension.reason} />;
  return (
    <Button
      icon={draft ? PencilLine : Plus}
      label={t(draft ? 'coop.continueOffer' : 'coop.newOffer')}
      detail={draft?.symbolName?.[language]}
      onPress={() => navigation.navigate('OfferWizard')}
    />
  );
}
