import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SectionBand } from '../../components/common/SectionBand';
import { useUser } from '../../hooks/useUser';
import { Identity } from './components/Identity';
import { LanguageRow } from './components/LanguageRow';
import { SignOutRow } from './components/SignOutRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  return (
    <Screen title={t('account.title')} padded={false}>
      <Identity />
      {role === 'buyer' && (
        <>
          <ListRow
            icon={Pencil}
            title={t('profile.edit.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            icon={BadgeCheck}
            title={t('account.verification')}
            onPress={() => navigation.navigate('AwaitingVerification')}
          />
        </>
      )}

      <SectionBand title={t('account.settings')} />
      <LanguageRow />
      <ListRow
        icon={KeyRound}
        title={t('account.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <SignOutRow />

      <SectionBand title={t('account.legal')} />
      <ListRow
        icon={FileText}
        title={t('profile.legal.terms')}
        onPress={() => navigation.navigate('Terms', { document: 'terms' })}
      />
      <ListRow
        icon={Lock}
        title={t('profile.legal.privacy')}
        onPress={() => navigation.navigate('Terms', { document: 'privacy' })}
      />
      {role !== 'admin' && (
        <ListRow
          icon={Eraser}
          tone="danger"
          title={t('account.deletion.request')}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      )}
    </Screen>
  );
}
