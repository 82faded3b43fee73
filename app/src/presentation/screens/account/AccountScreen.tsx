import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallMarket } from '../../components/account/CallMarket';
import { LegalRows } from '../../components/account/LegalRows';
import { ListRow } from '../../components/controls/ListRow';
import { Screen } from '../../components/layout/Screen';
import { SectionBand } from '../../components/layout/SectionBand';
import { useProfile } from '../../hooks/session/useProfile';
import { useUser } from '../../hooks/session/useUser';
import { AlertSettingsRow } from '../notifications/components/AlertSettingsRow';
import { EmailRows } from './components/EmailRows';
import { Identity } from './components/Identity';
import { LanguageRow } from './components/LanguageRow';
import { SignOutRow } from './components/SignOutRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const { data: profile } = useProfile();
  return (
    <Screen title={t('account.title')} padded={false}>
      <Identity />
      {profile && (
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
      {role !== 'admin' && <CallMarket />}

      <SectionBand title={t('account.settings')} />
      <LanguageRow />
      {profile && <AlertSettingsRow />}
      <EmailRows />
      <ListRow
        icon={KeyRound}
        title={t('account.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <SignOutRow />

      <SectionBand title={t('account.legal')} />
      <LegalRows />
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
