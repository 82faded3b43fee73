import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import { useServices } from '../../../hooks/app/useServices';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('account.signOut.question')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          onConfirm={() => void session.signOut()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
