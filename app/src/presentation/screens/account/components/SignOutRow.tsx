import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/common/ConfirmSheet';
import { ListRow } from '../../../components/common/ListRow';
import { useServices } from '../../../hooks/useServices';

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
