import type { Profile } from '@kwian/core/contract/members/profile';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../display/Callout';

export function PendingChangeNotice({
  profile: { approvedDetails },
}: {
  profile: Profile;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!approvedDetails) return null;
  return (
    <Callout
      icon={Hourglass}
      title={t('profile.change.title')}
      message={t('profile.change.message', {
        name: approvedDetails.companyName,
      })}
    />
  );
}
