import { StackActions, useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/controls/IconButton';
import { ConfirmSheet } from '../../../../components/overlays/ConfirmSheet';

export function DraftActions({
  onDiscard,
}: {
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('common.draft.discard')}
        color="muted"
        onPress={() => setAsking(true)}
      />
      <IconButton
        icon={X}
        label={t('common.draft.keep')}
        color="text"
        onPress={() => navigation.dispatch(StackActions.pop())}
      />
      {isAsking && (
        <ConfirmSheet
          destructive
          title={t('offer.draft.discardQuestion')}
          confirmLabel={t('common.draft.discard')}
          cancelLabel={t('common.discard.keep')}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
